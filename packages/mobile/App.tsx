// The app: its providers and the navigator, over the services it is handed.
import { useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppContext, createAppContextValue } from './src/context/AppContext';
import { PaletteContext } from './src/context/PaletteContext';
import RootStack from './src/navigation/RootStack';
import type { Services } from './src/services/types';
import { DARK_PALETTE, LIGHT_PALETTE } from './src/theme/palettes';

interface AppProps {
  services: Services;
}

export default function App({ services }: AppProps) {
  const [context] = useState(() => createAppContextValue(services));
  const palette = useColorScheme() === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;

  useEffect(() => {
    // The first screen needs only the preferences, so the history loads after them.
    const { syncPreferences } = context.preferenceStore.getState();
    void syncPreferences().then(context.historyStore.getState().loadHistory);
  }, [context]);

  return (
    <AppContext value={context}>
      <PaletteContext value={palette}>
        <SafeAreaProvider style={{ backgroundColor: palette.page }}>
          <RootStack />
        </SafeAreaProvider>
      </PaletteContext>
    </AppContext>
  );
}
