// Text in one of the theme's styles and colours.
import { Text, type TextProps } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { TEXT_STYLES, type TextVariant } from '../theme/metrics';
import type { ColorName } from '../theme/palettes';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

/** Large text grows small styles up to twofold, and no style past this size. */
const MAX_SCALED_FONT_SIZE = 40;

export default function AppText({
  variant = 'paragraph',
  color = 'text',
  style,
  ...textProps
}: AppTextProps) {
  const palette = usePalette();
  const textStyle = TEXT_STYLES[variant];
  const maxScale = Math.min(
    2,
    Math.max(1, MAX_SCALED_FONT_SIZE / textStyle.fontSize)
  );
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[textStyle, { color: palette[color] }, style]}
      {...textProps}
    />
  );
}
