// An on/off setting. The whole row is the control.
import { Pressable, Switch } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import ListRow from '../ListRow';

interface SwitchRowProps {
  title: string;
  value: boolean;
  onChange(value: boolean): void;
}

export default function SwitchRow({ title, value, onChange }: SwitchRowProps) {
  const palette = usePalette();
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => onChange(!value)}
    >
      <ListRow
        title={title}
        trailing={
          <Switch
            aria-label={title}
            value={value}
            onValueChange={onChange}
            thumbColor={palette.onFill}
            trackColor={{ false: palette.control, true: palette.accent }}
          />
        }
      />
    </Pressable>
  );
}
