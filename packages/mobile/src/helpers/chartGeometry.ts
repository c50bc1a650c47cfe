// Scales and paths for the charts.

/** The drawing area of a chart in points, and the value at its top edge. */
export interface Plot {
  left: number;
  top: number;
  width: number;
  height: number;
  maxValue: number;
}

/** The smallest round maximum that holds the values and halves to an integer. */
export function getAxisMaximum(values: (number | null)[]): number {
  const largest = Math.max(2, ...values.map(value => value ?? 0));
  const step = largest <= 20 ? 2 : 20;
  return Math.ceil(largest / step) * step;
}

export function getPlotY(plot: Plot, value: number): number {
  return plot.top + plot.height * (1 - value / plot.maxValue);
}

/** The centre of slot `index` when the plot's width has `slotCount` equal slots. */
export function getSlotX(plot: Plot, index: number, slotCount: number): number {
  return plot.left + plot.width * Math.min(1, (index + 0.5) / slotCount);
}

/** A null value breaks the line. With round caps, a lone value shows as a dot. */
export function buildLinePath(
  plot: Plot,
  values: (number | null)[],
  slotCount: number
): string {
  return values
    .map((value, index) => {
      if (value === null) {
        return '';
      }
      const point = `${getSlotX(plot, index, slotCount).toFixed(1)} ${getPlotY(plot, value).toFixed(1)}`;
      const startsSegment = index === 0 || values[index - 1] === null;
      return startsSegment ? `M${point}h0.1` : `L${point}`;
    })
    .join('');
}
