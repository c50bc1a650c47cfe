// Colour arithmetic for shade and distance haze. Colours are `#rrggbb`.
import { FAR_DEPTH_M } from './view';

export const HAZE_COLOR = '#e6e4e2';
const SHADE_COLOR = '#2f3a63';
const SUNLIGHT_COLOR = '#fff4de';
const MAX_HAZE = 0.65;

export function mixColors(from: string, to: string, fraction: number): string {
  const channels = [1, 3, 5].map(offset => {
    const start = parseInt(from.slice(offset, offset + 2), 16);
    const end = parseInt(to.slice(offset, offset + 2), 16);
    const value = Math.round(start + (end - start) * fraction);
    return value.toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

export function darkenColor(color: string, fraction: number): string {
  return mixColors(color, SHADE_COLOR, fraction);
}

export function lightenColor(color: string, fraction: number): string {
  return mixColors(color, SUNLIGHT_COLOR, fraction);
}

export function applyHaze(color: string, depthM: number): string {
  return mixColors(
    color,
    HAZE_COLOR,
    (MAX_HAZE * Math.max(depthM, 0)) / FAR_DEPTH_M
  );
}
