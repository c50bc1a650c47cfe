// A dark panel that keeps a row of text readable over the camera picture.
import { StyleSheet, type ViewProps } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { RADIUS, SPACE } from '../../theme/metrics';
import Row from '../Row';

export default function OverlayPanel({ style, ...viewProps }: ViewProps) {
  const palette = usePalette();
  return (
    <Row
      style={[styles.panel, { backgroundColor: palette.cameraPanel }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.lg,
  },
});
