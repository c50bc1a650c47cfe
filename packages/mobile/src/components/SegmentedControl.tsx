// A choice of one among a few short options.
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { RADIUS, SPACE } from '../theme/metrics';
import AppText from './AppText';
import Touchable from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  /** The label of each option, in display order. */
  optionLabels: Record<Value, string>;
  value: Value | null;
  onChange(value: Value): void;
}

const INSET = 2;

export default function SegmentedControl<Value extends string>({
  label,
  optionLabels,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const palette = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { backgroundColor: palette.tile }]}
    >
      {(Object.keys(optionLabels) as Value[]).map(option => {
        const isSelected = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option)}
            style={[
              styles.segment,
              { borderColor: isSelected ? palette.border : palette.tile },
              isSelected && { backgroundColor: palette.selectedSegment },
            ]}
          >
            <AppText
              variant="strong"
              color={isSelected ? 'text' : 'secondaryText'}
            >
              {optionLabels[option]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: INSET,
    borderRadius: RADIUS.md,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 76,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.md - INSET,
    borderWidth: 1,
  },
});
