// One road user's box. Green is thin and unlabelled; red is heavy and tinted.
// Each has its own Svg, because Android rasterises a whole Svg on any change.
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { ROAD_USER_LABELS } from '@gapwise/shared/session/moments';
import type { Detection } from '@gapwise/shared/types';
import { LEVEL_RANK } from '@gapwise/shared/warnings/proximityLevel';
import { usePalette } from '../../context/PaletteContext';
import { FONTS, SPACE } from '../../theme/metrics';
import AppText from '../AppText';

interface RoadUserBoxProps {
  detection: Detection;
  frameWidth: number;
  frameHeight: number;
}

const STROKE_WIDTHS = { green: 1.5, yellow: 3, red: 6 };
const CORNER_RADIUS = 6;
const MAX_LABEL_WIDTH = 160;

export default function RoadUserBox({
  detection: { box, cls, level, groupSize },
  frameWidth,
  frameHeight,
}: RoadUserBoxProps) {
  const color = usePalette()[level];
  const strokeWidth = STROKE_WIDTHS[level];
  const isGroup = groupSize > 1;
  const label = isGroup ? `Group ×${groupSize}` : ROAD_USER_LABELS[cls];
  const left = box.x * frameWidth;
  const top = box.y * frameHeight;
  const width = Math.max(strokeWidth, Math.round(box.w * frameWidth));
  const height = Math.max(strokeWidth, Math.round(box.h * frameHeight));
  const isNearRightEdge = left + MAX_LABEL_WIDTH > frameWidth;

  return (
    <View
      accessible
      role="img"
      testID="road-user-box"
      aria-label={`${label}, ${level}`}
      style={[
        styles.box,
        { left, top, width, height, zIndex: LEVEL_RANK[level] },
      ]}
    >
      <Svg width={width} height={height}>
        <Rect
          x={strokeWidth / 2}
          y={strokeWidth / 2}
          width={width - strokeWidth}
          height={height - strokeWidth}
          rx={CORNER_RADIUS}
          stroke={color}
          strokeWidth={strokeWidth}
          fill={level === 'red' ? color : 'none'}
          fillOpacity={0.16}
        />
      </Svg>
      {(isGroup || level !== 'green') && (
        <View
          style={[
            styles.labelSlot,
            isNearRightEdge ? styles.rightAligned : styles.leftAligned,
            top < SPACE.xxl ? styles.inside : styles.above,
          ]}
        >
          <AppText
            variant="detail"
            color="onLevel"
            numberOfLines={1}
            style={[styles.label, { backgroundColor: color }]}
          >
            {label}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { position: 'absolute' },
  labelSlot: { position: 'absolute', width: MAX_LABEL_WIDTH },
  leftAligned: { left: 0, alignItems: 'flex-start' },
  rightAligned: { right: 0, alignItems: 'flex-end' },
  above: { bottom: '100%', paddingBottom: 2 },
  inside: { top: 0 },
  label: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: CORNER_RADIUS,
    overflow: 'hidden',
    fontFamily: FONTS.semiBold,
  },
});
