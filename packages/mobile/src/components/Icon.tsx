// The app's line icons, drawn on a 24-unit grid. They are decorative: the
// control around an icon carries the accessible name.
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../context/PaletteContext';
import type { ColorName } from '../theme/palettes';

const CIRCLE = 'M12 3a9 9 0 1 0 0 18a9 9 0 0 0 0-18z';

const ICON_PATHS = {
  back: 'M15 5l-7 7l7 7',
  book: 'M12 6.5C10 5 7 4.5 3.5 5v13c3.5-.5 6.5 0 8.5 1.5c2-1.5 5-2 8.5-1.5V5C17 4.5 14 5 12 6.5v13',
  camera:
    'M3 9a2 2 0 0 1 2-2h2.5L9 4.5h6L16.5 7H19a2 2 0 0 1 2 2v8.5a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2zM12 9.5a3.5 3.5 0 1 0 0 7a3.5 3.5 0 0 0 0-7z',
  chart: 'M4 20h16M7 16v-5M12 16V5M17 16V8.5',
  check: 'M5 12.5l4.5 4.5L19 7.5',
  down: 'M5 9l7 7l7-7',
  eye: 'M2.5 12C5 7.5 8.2 5.5 12 5.5s7 2 9.5 6.5c-2.5 4.5-5.7 6.5-9.5 6.5S5 16.5 2.5 12zM12 9.3a2.7 2.7 0 1 0 0 5.4a2.7 2.7 0 0 0 0-5.4z',
  eyeOff:
    'M2.5 12C5 7.5 8.2 5.5 12 5.5s7 2 9.5 6.5c-2.5 4.5-5.7 6.5-9.5 6.5S5 16.5 2.5 12zM4 3.5l16 17',
  forward: 'M9 5l7 7l-7 7',
  info: `${CIRCLE}M12 11v5.5M12 7.7v.1`,
  minus: 'M6 12h12',
  mute: 'M3.5 9.5v5H7l5 4v-13l-5 4zM16 9.5l5 5M21 9.5l-5 5',
  octagon: 'M8.3 3h7.4L21 8.3v7.4L15.7 21H8.3L3 15.7V8.3zM12 7.5V13M12 16.3v.1',
  phone:
    'M8.5 2.5h7a2 2 0 0 1 2 2v15a2 2 0 0 1-2 2h-7a2 2 0 0 1-2-2v-15a2 2 0 0 1 2-2zM10.5 18h3',
  pin: 'M12 21.5c4.5-4.5 7-8 7-11.5a7 7 0 0 0-14 0c0 3.5 2.5 7 7 11.5zM12 7.7a2.3 2.3 0 1 0 0 4.6a2.3 2.3 0 0 0 0-4.6z',
  plus: 'M6 12h12M12 6v12',
  rotate:
    'M4.5 11h11a1.5 1.5 0 0 1 1.5 1.5v6a1.5 1.5 0 0 1-1.5 1.5h-11A1.5 1.5 0 0 1 3 18.5v-6A1.5 1.5 0 0 1 4.5 11zM21 12a7 7 0 0 0-7-7h-3M13.5 2.5L11 5l2.5 2.5',
  scan: 'M4 8.5V6a2 2 0 0 1 2-2h2.5M15.5 4H18a2 2 0 0 1 2 2v2.5M20 15.5V18a2 2 0 0 1-2 2h-2.5M8.5 20H6a2 2 0 0 1-2-2v-2.5M7.5 12h9',
  sliders:
    'M4 7.5h8.5M17.5 7.5H20M4 16.5h2.5M11.5 16.5H20M15 5a2.5 2.5 0 1 0 0 5a2.5 2.5 0 0 0 0-5zM9 14a2.5 2.5 0 1 0 0 5a2.5 2.5 0 0 0 0-5z',
  tip: 'M9.5 21h5M9 17.5h6c0-3 3.5-4 3.5-8a6.5 6.5 0 0 0-13 0c0 4 3.5 5 3.5 8z',
  triangle: 'M12 3.5L21.5 20h-19zM12 10v4M12 16.9v.1',
};

export type IconName = keyof typeof ICON_PATHS;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export default function Icon({ name, color = 'text', size = 22 }: IconProps) {
  const palette = usePalette();
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      style={styles.icon}
      aria-hidden
    >
      <Path
        d={ICON_PATHS[name]}
        fill="none"
        stroke={palette[color]}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
