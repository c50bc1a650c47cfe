// The warning style and the detector's sensitivity.
import { useSettings } from '../../hooks/useSettings';
import ListRow from '../ListRow';
import RadioList from '../RadioList';
import Section from '../Section';
import SegmentedControl from '../SegmentedControl';

const WARNING_STYLE_OPTIONS = {
  standard: {
    title: 'Standard',
    detail: 'Colours show how near a road user is, whatever your speed.',
  },
  'speed-aware': {
    title: 'Speed-aware',
    detail:
      'Turns red sooner when you close in fast, and stays yellow for the roadside and while you stand still.',
  },
};

export default function DetectionSettings() {
  const { settings, updateSettings } = useSettings();
  return (
    <>
      <Section title="Warning style" isList>
        <RadioList
          label="Warning style"
          options={WARNING_STYLE_OPTIONS}
          value={settings.warningStyle}
          onChange={warningStyle => updateSettings({ warningStyle })}
        />
      </Section>
      <Section title="Detection" isList>
        <ListRow
          title="Detection sensitivity"
          detail="Higher finds more road users, and makes more mistakes."
        >
          <SegmentedControl
            label="Detection sensitivity"
            optionLabels={{ low: 'Low', normal: 'Normal', high: 'High' }}
            value={settings.sensitivity}
            onChange={sensitivity => updateSettings({ sensitivity })}
          />
        </ListRow>
      </Section>
    </>
  );
}
