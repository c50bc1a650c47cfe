// The orientation in which a drive started now would run.
import { useFixedMount } from './useFixedMount';
import { useWindowOrientation } from './useWindowOrientation';

export function useMountOrientation() {
  const windowOrientation = useWindowOrientation();
  return useFixedMount()?.orientation ?? windowOrientation;
}
