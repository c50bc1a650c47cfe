// The warning volume, from 0 to 100.
import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_VOLUME } from '@gapwise/shared/session/settingsSchema';
import { usePalette } from '../../context/PaletteContext';
import { useSettings } from '../../hooks/useSettings';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import AppText from '../AppText';
import ListRow from '../ListRow';
import Stepper from '../Stepper';

export default function VolumeRow() {
  const palette = usePalette();
  const { settings, updateSettings } = useSettings();
  // A drag is stored once, when it ends.
  const [draggedVolume, setDraggedVolume] = useState<number | null>(null);
  const shownVolume = draggedVolume ?? settings.volume;

  function saveVolume(volume: number) {
    updateSettings({ volume: Math.round(volume) });
    setDraggedVolume(null);
  }

  /** A screen reader or a keyboard changes the value without a drag. */
  function handleValueChange(volume: number) {
    if (draggedVolume !== null) {
      setDraggedVolume(Math.round(volume));
    } else if (volume !== settings.volume) {
      saveVolume(volume);
    }
  }

  return (
    <ListRow
      title="Volume"
      trailing={
        <AppText variant="row" color="secondaryText">
          {shownVolume}
        </AppText>
      }
    >
      <Stepper
        name="volume"
        value={settings.volume}
        min={0}
        max={MAX_VOLUME}
        step={10}
        disabled={!settings.soundOn}
        onChange={saveVolume}
      >
        <Slider
          aria-label="Volume"
          aria-valuenow={shownVolume}
          aria-valuemin={0}
          aria-valuemax={MAX_VOLUME}
          value={settings.volume}
          minimumValue={0}
          maximumValue={MAX_VOLUME}
          step={1}
          disabled={!settings.soundOn}
          minimumTrackTintColor={
            settings.soundOn ? palette.accent : palette.control
          }
          maximumTrackTintColor={palette.border}
          thumbTintColor={settings.soundOn ? palette.accent : palette.control}
          onSlidingStart={() => setDraggedVolume(settings.volume)}
          onValueChange={handleValueChange}
          onSlidingComplete={saveVolume}
          style={styles.slider}
        />
      </Stepper>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: MIN_TARGET_SIZE },
});
