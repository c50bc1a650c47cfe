// Sound and vibration for red warnings, with a way to try them.
import { useEffect } from 'react';
import { useServices } from '../../context/AppContext';
import { isSoundAudible, playWarning } from '../../helpers/warningOutput';
import { useSettings } from '../../hooks/useSettings';
import ListRow from '../ListRow';
import Section from '../Section';
import SwitchRow from './SwitchRow';
import VolumeRow from './VolumeRow';

export default function AlertSettings() {
  const services = useServices();
  const { settings, updateSettings } = useSettings();

  useEffect(() => services.beep.preload(), [services]);

  return (
    <Section title="Red warnings" isList>
      <SwitchRow
        title="Warning sound"
        value={settings.soundOn}
        onChange={soundOn => updateSettings({ soundOn })}
      />
      <VolumeRow />
      <SwitchRow
        title="Vibration"
        value={settings.vibrationOn}
        onChange={vibrationOn => updateSettings({ vibrationOn })}
      />
      <ListRow
        title="Test warning"
        color="accentText"
        detail={
          isSoundAudible(settings)
            ? 'No beep? Check silent mode, Do Not Disturb and the phone’s own volume.'
            : 'The sound is off, so there is no beep.'
        }
        onPress={() => playWarning(services, settings)}
      />
    </Section>
  );
}
