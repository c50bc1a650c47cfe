// The axes, grid and labels of a chart. Its children draw the data.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line } from 'react-native-svg';
import { usePalette } from '../../context/PaletteContext';
import { getPlotY, type Plot } from '../../helpers/chartGeometry';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import AxisLabel from './AxisLabel';

interface ChartFrameProps {
  /** What the chart shows, for screen readers. */
  description: string;
  /** Without it, the chart is only its band. */
  valueAxis: { title: string; maxValue: number } | null;
  /** At the start, middle and end of the horizontal axis. */
  horizontalLabels: [string, string, string];
  /** Extra room between the plot and the horizontal labels. */
  bandHeight?: number;
  /** Receives the touch position as a fraction of the plot's width. */
  onTouch?(fraction: number): void;
  children(plot: Plot): ReactNode;
}

const PLOT_AREA = { left: 30, top: 28, height: 96 };
const EMPTY_PLOT_AREA = { left: 0, top: 0, height: 0 };
const LABEL_HEIGHT = 20;
const LABEL_ANCHORS = ['start', 'middle', 'end'] as const;

export default function ChartFrame({
  description,
  valueAxis,
  horizontalLabels,
  bandHeight = 0,
  onTouch,
  children,
}: ChartFrameProps) {
  const palette = usePalette();
  const { width, handleLayout } = useLayoutSize();
  const area = valueAxis ? PLOT_AREA : EMPTY_PLOT_AREA;
  const plot = {
    ...area,
    width: width - area.left,
    maxValue: valueAxis?.maxValue ?? 1,
  };
  const height = plot.top + plot.height + bandHeight + LABEL_HEIGHT;
  const tickValues = valueAxis ? [0, plot.maxValue / 2, plot.maxValue] : [];

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={[styles.surface, { height }]}
      onLayout={handleLayout}
      onStartShouldSetResponder={() => onTouch !== undefined}
      onResponderRelease={({ nativeEvent }) =>
        onTouch?.((nativeEvent.locationX - plot.left) / plot.width)
      }
    >
      {plot.width > 0 && (
        <Svg width={width} height={height}>
          {valueAxis && <AxisLabel y={12}>{valueAxis.title}</AxisLabel>}
          {tickValues.map(value => (
            <G key={value} transform={`translate(0 ${getPlotY(plot, value)})`}>
              <Line x1={plot.left} x2={width} stroke={palette.border} />
              <AxisLabel x={plot.left - 6} y={4} textAnchor="end">
                {String(value)}
              </AxisLabel>
            </G>
          ))}
          {children(plot)}
          {LABEL_ANCHORS.map((anchor, index) => (
            <AxisLabel
              key={anchor}
              x={plot.left + (plot.width * index) / 2}
              y={height - 3}
              textAnchor={anchor}
            >
              {horizontalLabels[index]}
            </AxisLabel>
          ))}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Makes a touch's locationX relative to this view, not to a shape in it.
  surface: { pointerEvents: 'box-only' },
});
