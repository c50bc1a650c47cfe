// A labelled button.
import { StyleSheet } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { RADIUS, SPACE } from '../theme/metrics';
import AppText from './AppText';
import Touchable from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: 'accentFill', label: 'onFill' },
  secondary: { fill: 'tile', label: 'text' },
  destructive: { fill: 'dangerFill', label: 'onFill' },
  secondaryDestructive: { fill: 'tile', label: 'dangerText' },
} as const;

export type ButtonVariant = keyof typeof VARIANT_COLORS;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  disabled?: boolean;
}

export default function Button({
  label,
  onPress,
  variant = 'primary',
  disabled,
}: ButtonProps) {
  const palette = usePalette();
  const colors = VARIANT_COLORS[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, { backgroundColor: palette[colors.fill] }]}
    >
      <AppText variant="strong" color={colors.label} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    justifyContent: 'center',
    minWidth: 104,
    minHeight: 48,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
  },
  label: { textAlign: 'center' },
});
