// The boxes around road users, over the whole camera picture.
import { StyleSheet, View } from 'react-native';
import { useDriveState } from '../../context/AppContext';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import RoadUserBox from './RoadUserBox';

export default function DetectionOverlay() {
  const detections = useDriveState(state => state.detections);
  const { width, height, handleLayout } = useLayoutSize();
  return (
    <View
      collapsable={false}
      style={StyleSheet.absoluteFill}
      onLayout={handleLayout}
    >
      {detections.map(detection => (
        <RoadUserBox
          key={detection.trackId}
          detection={detection}
          frameWidth={width}
          frameHeight={height}
        />
      ))}
    </View>
  );
}
