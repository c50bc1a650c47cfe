// Small text on a chart's axis.
import { Text, type TextProps } from 'react-native-svg';
import { usePalette } from '../../context/PaletteContext';
import { TEXT_STYLES } from '../../theme/metrics';

export default function AxisLabel(textProps: TextProps) {
  const palette = usePalette();
  const { fontFamily, fontSize } = TEXT_STYLES.axis;
  return (
    <Text
      fontFamily={fontFamily}
      fontSize={fontSize}
      fill={palette.secondaryText}
      {...textProps}
    />
  );
}
