// One road user's box. Green is thin and unlabelled; red is heavy and tinted.
import { G, Rect, Text } from 'react-native-svg';
import { ROAD_USER_LABELS } from '@gapwise/shared/session/moments';
import type { Detection } from '@gapwise/shared/types';
import { usePalette } from '../../context/PaletteContext';
import { FONTS } from '../../theme/metrics';

interface RoadUserBoxProps {
  detection: Detection;
  frameWidth: number;
  frameHeight: number;
}

const STROKE_WIDTHS = { green: 1.5, yellow: 3, red: 6 };
const LABEL = {
  height: 22,
  characterWidth: 7.6,
  padding: 14,
  fontSize: 13,
  baseline: 15.5,
};

export default function RoadUserBox({
  detection: { box, cls, level, groupSize },
  frameWidth,
  frameHeight,
}: RoadUserBoxProps) {
  const palette = usePalette();
  const color = palette[level];
  const isGroup = groupSize > 1;
  const label = isGroup ? `Group ×${groupSize}` : ROAD_USER_LABELS[cls];
  const x = box.x * frameWidth;
  const y = box.y * frameHeight;
  const labelWidth = label.length * LABEL.characterWidth + LABEL.padding;
  const labelX = Math.min(x, frameWidth - labelWidth);
  const labelY = Math.max(0, y - LABEL.height - STROKE_WIDTHS[level]);

  return (
    <G testID="road-user-box" accessibilityLabel={`${label}, ${level}`}>
      <Rect
        x={x}
        y={y}
        width={box.w * frameWidth}
        height={box.h * frameHeight}
        rx={6}
        stroke={color}
        strokeWidth={STROKE_WIDTHS[level]}
        fill={level === 'red' ? color : 'none'}
        fillOpacity={0.16}
      />
      {(isGroup || level !== 'green') && (
        <>
          <Rect
            x={labelX}
            y={labelY}
            width={labelWidth}
            height={LABEL.height}
            rx={6}
            fill={color}
          />
          <Text
            x={labelX + labelWidth / 2}
            y={labelY + LABEL.baseline}
            textAnchor="middle"
            fontFamily={FONTS.semiBold}
            fontSize={LABEL.fontSize}
            fill={palette.onLevel}
          >
            {label}
          </Text>
        </>
      )}
    </G>
  );
}
