// The selected event in words, with buttons that step through the events.
import { StyleSheet } from 'react-native';
import { describeEvent } from '@gapwise/shared/session/moments';
import type { WarningEvent } from '@gapwise/shared/session/sessionSchema';
import { useSpeedUnit } from '../../context/AppContext';
import { usePalette } from '../../context/PaletteContext';
import { RADIUS } from '../../theme/metrics';
import AppText from '../AppText';
import IconButton from '../IconButton';
import LevelMarker from '../LevelMarker';
import Row from '../Row';

interface EventReadoutProps {
  events: WarningEvent[];
  /** -1 when no event is selected. */
  selectedIndex: number;
  onSelect(index: number): void;
}

export default function EventReadout({
  events,
  selectedIndex,
  onSelect,
}: EventReadoutProps) {
  const palette = usePalette();
  const unit = useSpeedUnit();
  const event: WarningEvent | undefined = events[selectedIndex];
  return (
    <Row gap="xs" style={[styles.readout, { backgroundColor: palette.tile }]}>
      <IconButton
        icon="back"
        label="Previous event"
        disabled={selectedIndex <= 0}
        onPress={() => onSelect(selectedIndex - 1)}
      />
      <Row gap="sm" aria-live="polite" style={styles.description}>
        {event && <LevelMarker level={event.level} />}
        <AppText
          variant="detail"
          color={event ? 'text' : 'secondaryText'}
          style={styles.text}
        >
          {event ? describeEvent(event, unit) : 'Touch a mark to read it'}
        </AppText>
      </Row>
      <IconButton
        icon="forward"
        label="Next event"
        disabled={selectedIndex >= events.length - 1}
        onPress={() => onSelect(selectedIndex + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  readout: { borderRadius: RADIUS.md },
  description: { flex: 1, justifyContent: 'center' },
  text: { flexShrink: 1 },
});
