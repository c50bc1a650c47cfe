// A hairline row with a title. With `onPress`, the whole row is the control.
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { SPACE } from '../theme/metrics';
import type { ColorName } from '../theme/palettes';
import Row from './Row';
import TitledText from './TitledText';
import Touchable from './Touchable';

interface ListRowProps extends Pick<
  ViewProps,
  'testID' | 'role' | 'aria-checked' | 'aria-expanded'
> {
  title: string;
  detail?: string;
  color?: ColorName;
  trailing?: ReactNode;
  /** A control that takes the full width under the title. */
  children?: ReactNode;
  onPress?(): void;
  disabled?: boolean;
}

export default function ListRow({
  title,
  detail,
  color,
  trailing,
  children,
  ...pressableProps
}: ListRowProps) {
  const palette = usePalette();
  const Container = pressableProps.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.row, { borderColor: palette.border }]}
      {...pressableProps}
    >
      <Row>
        <TitledText variant="row" title={title} detail={detail} color={color} />
        {trailing}
      </Row>
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    gap: SPACE.sm,
    minHeight: 54,
    paddingVertical: SPACE.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
