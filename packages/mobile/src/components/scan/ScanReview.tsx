// The proposed mask, shaded over the picture, to be corrected and saved.
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Orientation } from '@gapwise/shared/types';
import { ORIENTATION_LOCKS } from '../../config/phoneMounts';
import { useFixedMount } from '../../hooks/useFixedMount';
import type { Navigation } from '../../navigation/routes';
import Button from '../Button';
import CameraOverlay from '../drive/CameraOverlay';
import MaskEditor from './MaskEditor';
import ScanHeader from './ScanHeader';

interface ScanReviewProps {
  proposedCells: boolean[];
  orientation: Orientation;
  onCancel(): void;
  onRedo(): void;
  onSave(cells: boolean[]): void;
}

export default function ScanReview({
  proposedCells,
  orientation,
  onCancel,
  onRedo,
  onSave,
}: ScanReviewProps) {
  const navigation = useNavigation<Navigation>();
  const fixedMount = useFixedMount();
  const [cells, setCells] = useState(proposedCells);
  const [isDragging, setIsDragging] = useState(false);

  // Turning the phone would restart the scan and lose the corrections.
  useEffect(() => {
    if (fixedMount) {
      return;
    }
    navigation.setOptions({ orientation: ORIENTATION_LOCKS[orientation] });
    return () => navigation.setOptions({ orientation: 'default' });
  }, [navigation, fixedMount, orientation]);

  return (
    <>
      <MaskEditor
        cells={cells}
        onChange={setCells}
        onDraggingChange={setIsDragging}
      />
      <CameraOverlay>
        <View style={[styles.panel, isDragging && styles.faded]}>
          <ScanHeader
            title={
              cells.includes(true)
                ? 'The shaded area is ignored'
                : 'No part of the car is shaded'
            }
            detail="Drag to shade your car’s own parts, or to clear the road."
            onCancel={onCancel}
          >
            <Button label="Redo" variant="secondary" onPress={onRedo} />
            <Button label="Save" onPress={() => onSave(cells)} />
          </ScanHeader>
        </View>
      </CameraOverlay>
    </>
  );
}

const styles = StyleSheet.create({
  // The mask lies along the edges, so the centre is where the panel hides least.
  panel: {
    alignSelf: 'center',
    width: '86%',
    maxWidth: 360,
    marginVertical: 'auto',
  },
  faded: { opacity: 0.15 },
});
