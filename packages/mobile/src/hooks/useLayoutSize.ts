// Measures a view, for drawings that need their size in points.
import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export function useLayoutSize() {
  const [size, setSize] = useState({ width: 0, height: 0 });

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setSize({ width: layout.width, height: layout.height });
  }

  return { ...size, handleLayout };
}
