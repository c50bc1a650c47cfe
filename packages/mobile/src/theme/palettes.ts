// Every colour in the app. Text and the surface under it meet WCAG AA.

export const LIGHT_PALETTE = {
  isDark: false,
  page: '#FCFCFC',
  tile: '#F2F2F7',
  card: '#FFFFFF',
  border: '#DCDCE1',
  control: '#8E8E93',
  selectedSegment: '#FFFFFF',
  text: '#111114',
  secondaryText: '#62626A',
  accent: '#007AFF',
  accentFill: '#006BE0',
  accentText: '#0062CC',
  accentTint: '#E6F1FF',
  onFill: '#FFFFFF',
  dangerFill: '#D92318',
  dangerText: '#C41E14',
  dangerTint: '#FFEDEB',
  green: '#34C759',
  yellow: '#FFCC00',
  red: '#FF3B30',
  /** A yellow that shows as a thin mark on the timeline. */
  yellowMark: '#D99A00',
  watched: '#D7F4DE',
  onLevel: '#111114',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  cameraBackground: '#000000',
  cameraPanel: 'rgba(20, 20, 22, 0.86)',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = Exclude<keyof Palette, 'isDark'>;

export const DARK_PALETTE: Palette = {
  ...LIGHT_PALETTE,
  isDark: true,
  page: '#1C1C1E',
  tile: '#2C2C2E',
  card: '#3A3A3C',
  border: '#4A4A4E',
  selectedSegment: '#5A5A5F',
  text: '#FFFFFF',
  secondaryText: '#B8B8BF',
  accent: '#0A84FF',
  accentFill: '#0A6FDB',
  accentText: '#6CB4FF',
  accentTint: '#16304D',
  dangerText: '#FF8F87',
  dangerTint: '#46211F',
  green: '#30D158',
  yellow: '#FFD60A',
  red: '#FF453A',
  yellowMark: '#FFD60A',
  watched: '#21402A',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};
