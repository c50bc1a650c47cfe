// The highest warning level, by colour, word and shape, or why there is none.
import { StyleSheet, View } from 'react-native';
import { useDriveState } from '../../context/AppContext';
import { usePalette } from '../../context/PaletteContext';
import AppText from '../AppText';
import Icon from '../Icon';
import OverlayPanel from './OverlayPanel';

const TONES = {
  green: { icon: 'eye', fill: 'green', text: 'onLevel' },
  yellow: { icon: 'triangle', fill: 'yellow', text: 'onLevel' },
  red: { icon: 'octagon', fill: 'red', text: 'onLevel' },
  neutral: { icon: 'eyeOff', fill: 'card', text: 'text' },
} as const;

export default function WarningBanner() {
  const palette = usePalette();
  const { tone, title, detail } = useDriveState(state => state.banner);
  const { icon, fill, text } = TONES[tone];
  return (
    <OverlayPanel
      accessible
      role="status"
      testID={`banner-${tone}`}
      style={[styles.banner, { backgroundColor: palette[fill] }]}
    >
      <Icon name={icon} color={text} size={30} />
      <View style={styles.text}>
        <AppText variant={detail ? 'title' : 'largeTitle'} color={text}>
          {title}
        </AppText>
        {detail !== null && (
          <AppText variant="detail" color={text}>
            {detail}
          </AppText>
        )}
      </View>
    </OverlayPanel>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'center',
    width: '100%',
    maxWidth: 440,
    minHeight: 60,
  },
  text: { flexShrink: 1 },
});
