// Starts a drive. Without a scan for this orientation, it first offers one.
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { usePreferences } from '../../context/AppContext';
import { usePalette } from '../../context/PaletteContext';
import { useMountOrientation } from '../../hooks/useMountOrientation';
import { useOpenDrive } from '../../hooks/useOpenDrive';
import { useOpenScan } from '../../hooks/useOpenScan';
import { RADIUS, SPACE } from '../../theme/metrics';
import AppText from '../AppText';
import BrandMark from '../BrandMark';
import ConfirmSheet from '../ConfirmSheet';
import Touchable from '../Touchable';

const MIN_HEIGHT = 172;
const WINDOW_HEIGHT_FRACTION = 0.38;

export default function StartDriveButton() {
  const palette = usePalette();
  const height = Math.max(
    MIN_HEIGHT,
    useWindowDimensions().height * WINDOW_HEIGHT_FRACTION
  );
  const orientation = useMountOrientation();
  const maskOrientation = usePreferences(state => state.mask?.orientation);
  const openDrive = useOpenDrive('navigate');
  const openScan = useOpenScan({ startsDrive: true });
  const [isOfferingScan, setIsOfferingScan] = useState(false);

  return (
    <>
      <Touchable
        onPress={
          maskOrientation === orientation
            ? openDrive
            : () => setIsOfferingScan(true)
        }
        style={[
          styles.button,
          { minHeight: height, backgroundColor: palette.accentFill },
        ]}
      >
        <BrandMark size={height * 0.42} color="onFill" />
        <AppText variant="largeTitle" color="onFill">
          Start drive
        </AppText>
      </Touchable>
      {isOfferingScan && (
        <ConfirmSheet
          title="Scan the car first?"
          message={
            maskOrientation
              ? `Your scan was made in ${maskOrientation}, so it does not fit the ${orientation} view. A new one takes five seconds.`
              : 'A five-second scan finds the bonnet, dashboard and phone holder, so that they are not taken for road users.'
          }
          confirmLabel="Scan now"
          confirmVariant="primary"
          cancelLabel="Skip"
          onConfirm={openScan}
          onCancel={openDrive}
          onClose={() => setIsOfferingScan(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.lg,
    padding: SPACE.lg,
    borderRadius: RADIUS.xl,
  },
});
