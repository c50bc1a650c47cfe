// Settings that depend on the car: speed unit, phone mount and scan.
import { useState } from 'react';
import { SPEED_UNIT_LABELS } from '@gapwise/shared/session/format';
import { MOUNT_OPTIONS } from '../../config/phoneMounts';
import { usePreferences } from '../../context/AppContext';
import { useOpenScan } from '../../hooks/useOpenScan';
import { useScanStatus } from '../../hooks/useScanStatus';
import { useSettings } from '../../hooks/useSettings';
import Icon from '../Icon';
import ListRow from '../ListRow';
import Section from '../Section';
import SegmentedControl from '../SegmentedControl';
import DestructiveRow from './DestructiveRow';
import PhoneMountSheet from './PhoneMountSheet';

export default function CarSettings() {
  const { settings, updateSettings } = useSettings();
  const hasMask = usePreferences(state => state.mask !== null);
  const setMask = usePreferences(state => state.setMask);
  const scanStatus = useScanStatus();
  const openScan = useOpenScan({ startsDrive: false });
  const [isChoosingMount, setIsChoosingMount] = useState(false);

  return (
    <Section title="In the car" isList>
      <ListRow
        title="Speed unit"
        trailing={
          <SegmentedControl
            label="Speed unit"
            optionLabels={SPEED_UNIT_LABELS}
            value={settings.speedUnit}
            onChange={speedUnit => updateSettings({ speedUnit })}
          />
        }
      />
      <ListRow
        title="Phone mount"
        detail={MOUNT_OPTIONS[settings.phoneMount].title}
        trailing={<Icon name="forward" color="secondaryText" size={18} />}
        onPress={() => setIsChoosingMount(true)}
      />
      <ListRow
        title="Redo environment scan"
        color="accentText"
        detail={scanStatus}
        onPress={openScan}
      />
      <DestructiveRow
        title="Delete scan"
        message="Until you scan again, parts of your car may be taken for road users."
        disabled={!hasMask}
        onConfirm={() => setMask(null)}
      />
      {isChoosingMount && (
        <PhoneMountSheet onClose={() => setIsChoosingMount(false)} />
      )}
    </Section>
  );
}
