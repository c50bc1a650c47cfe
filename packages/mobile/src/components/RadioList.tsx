// A choice of one among options that each need a line of explanation.
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import ListRow from './ListRow';

interface RadioListProps<Value extends string> {
  label: string;
  /** In display order. */
  options: Record<Value, { title: string; detail?: string }>;
  value: Value;
  onChange(value: Value): void;
}

export default function RadioList<Value extends string>({
  label,
  options,
  value,
  onChange,
}: RadioListProps<Value>) {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={label}>
      {(Object.keys(options) as Value[]).map(option => {
        const isSelected = option === value;
        return (
          <ListRow
            key={option}
            role="radio"
            aria-checked={isSelected}
            {...options[option]}
            onPress={() => onChange(option)}
            trailing={
              <View
                style={[
                  styles.indicator,
                  isSelected && styles.selected,
                  {
                    borderColor: isSelected ? palette.accent : palette.control,
                  },
                ]}
              />
            }
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { width: 24, height: 24, borderRadius: 12, borderWidth: 2 },
  selected: { borderWidth: 7 },
});
