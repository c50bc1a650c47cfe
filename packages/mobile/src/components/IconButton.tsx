// A round button that shows only an icon.
import { StyleSheet } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { RADIUS } from '../theme/metrics';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  disabled?: boolean;
}

export default function IconButton({
  icon,
  label,
  onPress,
  disabled,
}: IconButtonProps) {
  const palette = usePalette();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.button, { backgroundColor: palette.tile }]}
    >
      <Icon name={icon} size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.xl,
  },
});
