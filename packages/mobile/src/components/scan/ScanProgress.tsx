// The scan in progress: its instruction, the ring and any reason for a restart.
import { StyleSheet, View } from 'react-native';
import type { Orientation } from '@gapwise/shared/types';
import { usePalette } from '../../context/PaletteContext';
import AppText from '../AppText';
import CameraOverlay from '../drive/CameraOverlay';
import OverlayPanel from '../drive/OverlayPanel';
import Icon from '../Icon';
import ProgressRing from './ProgressRing';
import ScanHeader from './ScanHeader';

const PROBLEM_MESSAGES = {
  scanning: null,
  moving: 'Car must be stationary',
  covered: 'The lens is covered, or it is too dark',
  cameraError: 'Camera unavailable',
};

const ORIENTATION_HINTS = {
  landscape: 'Gapwise is finding the bonnet, dashboard and holder.',
  portrait: 'Landscape is recommended: it gives earlier warnings.',
};

interface ScanProgressProps {
  status: keyof typeof PROBLEM_MESSAGES;
  progress: number;
  orientation: Orientation;
  onCancel(): void;
}

export default function ScanProgress({
  status,
  progress,
  orientation,
  onCancel,
}: ScanProgressProps) {
  const palette = usePalette();
  const problem = PROBLEM_MESSAGES[status];
  return (
    <CameraOverlay>
      <ScanHeader
        title="Mount the phone and keep the car still"
        detail={ORIENTATION_HINTS[orientation]}
        onCancel={onCancel}
      />
      <ProgressRing progress={progress} />
      <View aria-live="polite" style={styles.problemSlot}>
        {problem !== null && (
          <OverlayPanel
            style={[styles.problem, { backgroundColor: palette.yellow }]}
          >
            <Icon name="triangle" color="onLevel" />
            <AppText variant="title" color="onLevel" style={styles.problemText}>
              {problem}
            </AppText>
          </OverlayPanel>
        )}
      </View>
    </CameraOverlay>
  );
}

const styles = StyleSheet.create({
  problemSlot: { alignItems: 'center', minHeight: 72 },
  problem: { maxWidth: '100%', minHeight: 52 },
  problemText: { flexShrink: 1 },
});
