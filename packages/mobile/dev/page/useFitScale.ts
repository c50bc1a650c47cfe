// The scale, up to 1, at which a fixed-size box fits inside an element.
import { useLayoutEffect, useState, type RefObject } from 'react';

export function useFitScale(
  containerRef: RefObject<HTMLElement | null>,
  width: number,
  height: number
): number {
  const [available, setAvailable] = useState({ width, height });

  useLayoutEffect(() => {
    const observer = new ResizeObserver(([entry]) =>
      setAvailable(entry.contentRect)
    );
    observer.observe(containerRef.current!);
    return () => observer.disconnect();
  }, [containerRef]);

  return Math.min(1, available.width / width, available.height / height);
}
