// Reports that the settings or the scan could not be read or written.
import { usePreferences } from '../../context/AppContext';
import Notice from '../Notice';

const MESSAGES = {
  read: 'Your settings or scan could not be read, so the defaults are in use.',
  write:
    'Your change could not be saved. It holds until you close the app. Check that the phone has free space.',
};

export default function PreferenceErrorNotice() {
  const failedOperation = usePreferences(state => state.failedOperation);
  const syncPreferences = usePreferences(state => state.syncPreferences);
  return (
    failedOperation && (
      <Notice
        isError
        message={MESSAGES[failedOperation]}
        onAction={syncPreferences}
      />
    )
  );
}
