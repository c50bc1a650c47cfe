// Chooses how the phone is mounted, for a phone whose rotation is locked.
import { MOUNT_OPTIONS } from '../../config/phoneMounts';
import { useSettings } from '../../hooks/useSettings';
import RadioList from '../RadioList';
import Sheet from '../Sheet';

interface PhoneMountSheetProps {
  onClose(): void;
}

export default function PhoneMountSheet({ onClose }: PhoneMountSheetProps) {
  const { settings, updateSettings } = useSettings();
  return (
    <Sheet
      title="Phone mount"
      message="If rotation lock is on, choose how the phone sits in its holder."
      onDismiss={onClose}
    >
      <RadioList
        label="Phone mount"
        options={MOUNT_OPTIONS}
        value={settings.phoneMount}
        onChange={phoneMount => {
          updateSettings({ phoneMount });
          onClose();
        }}
      />
    </Sheet>
  );
}
