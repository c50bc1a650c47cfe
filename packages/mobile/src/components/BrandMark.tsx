// The Gapwise mark: a road with two spacing chevrons, as on the app icon.
import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../context/PaletteContext';
import type { ColorName } from '../theme/palettes';

interface BrandMarkProps {
  size: number;
  color: ColorName;
}

export default function BrandMark({ size, color }: BrandMarkProps) {
  const palette = usePalette();
  return (
    <Svg width={size} height={size * 0.8} viewBox="10 18 80 64" aria-hidden>
      <Path
        d="M36 22H37.4L19.4 77H14Z M64 22H62.6L80.6 77H86Z M50 31L59 38L60.4 43.6L50 36L39.6 43.6L41 38Z M50 54L65.8 66.6L68.4 77L50 63.2L31.6 77L34.2 66.6Z"
        fill={palette[color]}
        stroke={palette[color]}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
