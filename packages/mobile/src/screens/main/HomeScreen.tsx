// Home: Start drive, the scan status and the menu.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount } from '@gapwise/shared/session/format';
import AppText from '../../components/AppText';
import Columns from '../../components/Columns';
import Hint from '../../components/Hint';
import MenuCard from '../../components/home/MenuCard';
import RecoveryOffer from '../../components/home/RecoveryOffer';
import ScanStatusLine from '../../components/home/ScanStatusLine';
import StartDriveButton from '../../components/home/StartDriveButton';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import PhoneMountSheet from '../../components/settings/PhoneMountSheet';
import PreferenceErrorNotice from '../../components/settings/PreferenceErrorNotice';
import { useHistory } from '../../context/AppContext';
import type { RouteProps } from '../../navigation/routes';
import { SPACE } from '../../theme/metrics';

export default function HomeScreen({ navigation }: RouteProps<'Home'>) {
  const sessionCount = useHistory(state => state.entries.length);
  const [isChoosingMount, setIsChoosingMount] = useState(false);

  return (
    <Screen>
      <ScrollContent>
        <Row style={styles.header}>
          <AppText role="heading" variant="largeTitle">
            Gapwise
          </AppText>
          <IconButton
            icon="rotate"
            label="Phone mount"
            onPress={() => setIsChoosingMount(true)}
          />
        </Row>
        <PreferenceErrorNotice />
        <RecoveryOffer />
        <Columns
          first={
            <>
              <StartDriveButton />
              <ScanStatusLine />
            </>
          }
          second={
            <>
              <MenuCard
                icon="chart"
                title="Statistics"
                detail={
                  sessionCount > 0
                    ? formatCount(sessionCount, 'saved session')
                    : 'Your practice log and progress'
                }
                onPress={() => navigation.navigate('Statistics')}
              />
              <MenuCard
                icon="sliders"
                title="Settings"
                detail="Sound, vibration and detection"
                onPress={() => navigation.navigate('Settings')}
              />
            </>
          }
        />
        <Hint style={styles.reminder}>
          An aid for supervised practice, never a safety system.
        </Hint>
      </ScrollContent>
      {isChoosingMount && (
        <PhoneMountSheet onClose={() => setIsChoosingMount(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between', marginTop: SPACE.sm },
  reminder: { marginTop: 'auto', textAlign: 'center' },
});
