// About: the disclaimer, privacy, the version and third-party licences.
import { version } from '../../../package.json';
import AppText from '../../components/AppText';
import BrandMark from '../../components/BrandMark';
import Disclaimer from '../../components/Disclaimer';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Section from '../../components/Section';
import LicenceRow from '../../components/settings/LicenceRow';
import TitledText from '../../components/TitledText';
import licences from '../../config/licences.json';
import type { RouteProps } from '../../navigation/routes';

export default function AboutScreen({ navigation }: RouteProps<'About'>) {
  return (
    <Screen title="About" onBack={navigation.goBack}>
      <ScrollContent>
        <Row gap="lg">
          <BrandMark size={56} color="accent" />
          <TitledText
            variant="title"
            title="Gapwise"
            detail={`Version ${version}`}
          />
        </Row>
        <Section title="Disclaimer">
          <Disclaimer />
        </Section>
        <Section title="Privacy">
          <AppText>
            Everything stays on this phone. Gapwise has no account, ads or
            analytics, and never uses the network. It stores no picture and no
            position.
          </AppText>
          <AppText>
            Your sessions are kept out of backups, so deleting the app deletes
            them, and they do not move to a new phone.
          </AppText>
        </Section>
        <Section title="Licences" isList>
          {licences.map(licence => (
            <LicenceRow key={licence.title} {...licence} />
          ))}
        </Section>
      </ScrollContent>
    </Screen>
  );
}
