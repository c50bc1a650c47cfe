// Draws the mask over the picture. A drag that starts on a clear cell shades,
// and one that starts on a shaded cell clears.
import { useRef, type Dispatch, type SetStateAction } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import {
  MASK_GRID_HEIGHT,
  MASK_GRID_WIDTH,
} from '@gapwise/shared/session/maskSchema';
import { usePalette } from '../../context/PaletteContext';
import {
  getCellIndex,
  paintStroke,
  type FramePoint,
} from '../../helpers/maskPainting';
import { useLayoutSize } from '../../hooks/useLayoutSize';

interface MaskEditorProps {
  cells: boolean[];
  onChange: Dispatch<SetStateAction<boolean[]>>;
  onDraggingChange(isDragging: boolean): void;
}

function buildCellPath(
  cells: boolean[],
  width: number,
  height: number
): string {
  const cellWidth = width / MASK_GRID_WIDTH;
  const cellHeight = height / MASK_GRID_HEIGHT;
  return cells
    .map((isMasked, index) => {
      const x = (index % MASK_GRID_WIDTH) * cellWidth;
      const y = Math.floor(index / MASK_GRID_WIDTH) * cellHeight;
      return isMasked ? `M${x} ${y}h${cellWidth}v${cellHeight}H${x}z` : '';
    })
    .join('');
}

export default function MaskEditor({
  cells,
  onChange,
  onDraggingChange,
}: MaskEditorProps) {
  const palette = usePalette();
  const { width, height, handleLayout } = useLayoutSize();
  const dragRef = useRef({ lastPoint: { x: 0, y: 0 }, isMasking: true });

  /** The editor fills the window, so page coordinates are its own. */
  function getFramePoint({ nativeEvent }: GestureResponderEvent): FramePoint {
    return { x: nativeEvent.pageX / width, y: nativeEvent.pageY / height };
  }

  function continueDrag(event: GestureResponderEvent) {
    const { lastPoint, isMasking } = dragRef.current;
    const point = getFramePoint(event);
    dragRef.current.lastPoint = point;
    onChange(current => paintStroke(current, lastPoint, point, isMasking));
  }

  function startDrag(event: GestureResponderEvent) {
    const point = getFramePoint(event);
    dragRef.current = {
      lastPoint: point,
      isMasking: !cells[getCellIndex(point)],
    };
    onDraggingChange(true);
    continueDrag(event);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`${cells.filter(Boolean).length} of ${cells.length} cells shaded`}
      style={[StyleSheet.absoluteFill, styles.surface]}
      onLayout={handleLayout}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={startDrag}
      onResponderMove={continueDrag}
      onResponderRelease={() => onDraggingChange(false)}
      onResponderTerminate={() => onDraggingChange(false)}
    >
      <Svg width={width} height={height}>
        <Path
          d={buildCellPath(cells, width, height)}
          fill={palette.accent}
          fillOpacity={0.5}
          stroke={palette.onFill}
          strokeOpacity={0.3}
          strokeWidth={0.5}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ surface: { pointerEvents: 'box-only' } });
