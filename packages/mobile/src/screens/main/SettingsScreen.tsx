// Settings, in sections of hairline rows.
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Section from '../../components/Section';
import AlertSettings from '../../components/settings/AlertSettings';
import CarSettings from '../../components/settings/CarSettings';
import DetectionSettings from '../../components/settings/DetectionSettings';
import LogSettings from '../../components/settings/LogSettings';
import PreferenceErrorNotice from '../../components/settings/PreferenceErrorNotice';
import { usePreferences } from '../../context/AppContext';
import type { RouteProps } from '../../navigation/routes';

export default function SettingsScreen({ navigation }: RouteProps<'Settings'>) {
  const hasError = usePreferences(state => state.failedOperation !== null);
  return (
    <Screen
      title="Settings"
      onBack={navigation.goBack}
      notice={hasError && <PreferenceErrorNotice />}
    >
      <ScrollContent>
        <AlertSettings />
        <DetectionSettings />
        <CarSettings />
        <LogSettings />
        <Section title="Gapwise" isList>
          <ListRow
            title="About"
            detail="Disclaimer, privacy and licences"
            trailing={<Icon name="forward" color="secondaryText" size={18} />}
            onPress={() => navigation.navigate('About')}
          />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
