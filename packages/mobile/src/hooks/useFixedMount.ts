// The mount that the user chose, or undefined when the app follows the screen.
import { FIXED_MOUNTS } from '../config/phoneMounts';
import { usePreferences } from '../context/AppContext';

export function useFixedMount() {
  return usePreferences(state => FIXED_MOUNTS[state.settings.phoneMount]);
}
