// The orientation of the app's window.
import { useWindowDimensions } from 'react-native';
import { getViewOrientation } from '@gapwise/shared/vision/modelLayout';

export function useWindowOrientation() {
  const { width, height } = useWindowDimensions();
  return getViewOrientation(width / height);
}
