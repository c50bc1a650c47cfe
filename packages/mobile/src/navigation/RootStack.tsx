// The app's one stack. The safety notice stands in for it until it is accepted.
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { DISCLAIMER_VERSION } from '../config/disclaimer';
import { ORIENTATION_LOCKS } from '../config/phoneMounts';
import { usePreferences } from '../context/AppContext';
import { usePalette } from '../context/PaletteContext';
import { useFixedMount } from '../hooks/useFixedMount';
import { LiveDriveScreen, ScanScreen } from '../screens/drive';
import {
  SessionDetailScreen,
  StatisticsScreen,
  SummaryScreen,
} from '../screens/history';
import { AboutScreen, HomeScreen, SettingsScreen } from '../screens/main';
import { SafetyNoticeScreen } from '../screens/onboarding';
import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

export default function RootStack() {
  const palette = usePalette();
  const fixedLock = useFixedMount()?.lock;
  const isLoaded = usePreferences(state => state.isLoaded);
  const hasAcceptedNotice = usePreferences(
    ({ settings }) =>
      settings.disclaimerAcceptedAt !== null &&
      settings.disclaimerVersion === DISCLAIMER_VERSION
  );
  const baseTheme = palette.isDark ? DarkTheme : DefaultTheme;

  if (!isLoaded) {
    return null;
  }
  return (
    <NavigationContainer
      theme={{
        ...baseTheme,
        colors: { ...baseTheme.colors, background: palette.page },
      }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, orientation: 'default' }}
      >
        {hasAcceptedNotice ? (
          <>
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen
              name="Scan"
              component={ScanScreen}
              options={{
                gestureEnabled: false,
                orientation: fixedLock ?? 'default',
              }}
            />
            <Stack.Screen
              name="LiveDrive"
              component={LiveDriveScreen}
              options={({ route }) => ({
                animation: 'fade',
                gestureEnabled: false,
                orientation:
                  fixedLock ?? ORIENTATION_LOCKS[route.params.orientation],
              })}
            />
            <Stack.Screen
              name="Summary"
              component={SummaryScreen}
              options={{
                gestureEnabled: false,
                orientation: fixedLock ?? 'default',
              }}
            />
            <Stack.Screen name="Statistics" component={StatisticsScreen} />
            <Stack.Screen
              name="SessionDetail"
              component={SessionDetailScreen}
            />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
          </>
        ) : (
          <Stack.Screen name="SafetyNotice" component={SafetyNoticeScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
