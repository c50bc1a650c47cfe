// A line through evenly spaced values.
import { Path } from 'react-native-svg';
import { usePalette } from '../../context/PaletteContext';
import { buildLinePath, type Plot } from '../../helpers/chartGeometry';

interface DataLineProps {
  plot: Plot;
  values: (number | null)[];
  slotCount: number;
}

export default function DataLine({ plot, values, slotCount }: DataLineProps) {
  const palette = usePalette();
  return (
    <Path
      d={buildLinePath(plot, values, slotCount)}
      fill="none"
      stroke={palette.accent}
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
