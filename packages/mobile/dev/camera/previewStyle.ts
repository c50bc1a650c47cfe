// Makes a canvas or video element fill its parent as a phone's preview does.
import type { CSSProperties } from 'react';

export const PREVIEW_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'cover',
  background: 'black',
};
