// The boxes around road users, over the whole camera picture.
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { LEVEL_RANK } from '@gapwise/shared/warnings/proximityLevel';
import { useDriveState } from '../../context/AppContext';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import RoadUserBox from './RoadUserBox';

export default function DetectionOverlay() {
  const detections = useDriveState(state => state.detections);
  const { width, height, handleLayout } = useLayoutSize();
  const inPaintOrder = [...detections].sort(
    (first, second) => LEVEL_RANK[first.level] - LEVEL_RANK[second.level]
  );
  return (
    <View style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      <Svg width={width} height={height}>
        {inPaintOrder.map(detection => (
          <RoadUserBox
            key={detection.trackId}
            detection={detection}
            frameWidth={width}
            frameHeight={height}
          />
        ))}
      </Svg>
    </View>
  );
}
