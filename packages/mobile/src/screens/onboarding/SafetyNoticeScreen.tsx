// The safety notice: shown at first launch, and again when its version changes.
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import BrandMark from '../../components/BrandMark';
import Button from '../../components/Button';
import Disclaimer from '../../components/Disclaimer';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { DISCLAIMER_VERSION } from '../../config/disclaimer';
import { usePreferences, useServices } from '../../context/AppContext';
import { SPACE } from '../../theme/metrics';

export default function SafetyNoticeScreen() {
  const { clock } = useServices();
  const updateSettings = usePreferences(state => state.updateSettings);

  function acceptNotice() {
    updateSettings({
      disclaimerAcceptedAt: new Date(clock.getWallTimeMs()).toISOString(),
      disclaimerVersion: DISCLAIMER_VERSION,
    });
  }

  return (
    <Screen actions={<Button label="I understand" onPress={acceptNotice} />}>
      <ScrollContent>
        <View style={styles.content}>
          <Disclaimer>
            <BrandMark size={64} color="accent" />
            <AppText role="heading" variant="largeTitle">
              Before you drive
            </AppText>
          </Disclaimer>
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingTop: SPACE.sm },
});
