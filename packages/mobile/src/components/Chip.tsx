// A pill that can be selected: a tag, a name or a filter.
import { StyleSheet } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { RADIUS, SPACE } from '../theme/metrics';
import AppText from './AppText';
import Touchable from './Touchable';

interface ChipProps {
  label: string;
  role: 'checkbox' | 'radio';
  isSelected: boolean;
  onPress(): void;
}

export default function Chip({ label, role, isSelected, onPress }: ChipProps) {
  const palette = usePalette();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.chip,
        { backgroundColor: isSelected ? palette.accentFill : palette.tile },
      ]}
    >
      <AppText
        variant="detail"
        color={isSelected ? 'onFill' : 'text'}
        numberOfLines={1}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.xl,
  },
});
