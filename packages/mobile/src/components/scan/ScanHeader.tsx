// The scan's instruction, with the button that leaves the scan.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { SPACE } from '../../theme/metrics';
import OverlayPanel from '../drive/OverlayPanel';
import IconButton from '../IconButton';
import Row from '../Row';
import TitledText from '../TitledText';

interface ScanHeaderProps {
  title: string;
  detail: string;
  onCancel(): void;
  /** Buttons. */
  children?: ReactNode;
}

export default function ScanHeader({
  title,
  detail,
  onCancel,
  children,
}: ScanHeaderProps) {
  const palette = usePalette();
  return (
    <OverlayPanel style={[styles.panel, { backgroundColor: palette.page }]}>
      <Row>
        <IconButton icon="back" label="Back" onPress={onCancel} />
        <TitledText title={title} detail={detail} />
      </Row>
      {children ? <Row gap="sm">{children}</Row> : null}
    </OverlayPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'column',
    alignItems: 'stretch',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.md,
  },
});
