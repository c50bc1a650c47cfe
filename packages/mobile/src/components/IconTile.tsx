// An icon on a small tinted square.
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../context/PaletteContext';
import { RADIUS } from '../theme/metrics';
import Icon, { type IconName } from './Icon';

interface IconTileProps {
  name: IconName;
  size?: number;
}

export default function IconTile({ name, size = 40 }: IconTileProps) {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: palette.accentTint },
      ]}
    >
      <Icon name={name} color="accentText" size={size * 0.55} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
  },
});
