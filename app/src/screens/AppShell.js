import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import CallSheetHost from '../components/call/CallSheetHost';
import Toast from '../components/common/Toast';
import { FontScaleContext, useSystemFontScale } from '../hooks/useFontScale';
import { useLaunch } from '../hooks/useLaunch';
import { PressFilterContext } from '../hooks/usePressFilter';
import { useServices } from '../hooks/useServices';
import { ColorSchemeContext } from '../hooks/useTheme';
import { createPressFilter } from '../services/pressFilter';
import RenderErrorScreen from './RenderErrorScreen';
import RootNavigator from './RootNavigator';

const AppShell = () => {
  const { clock, diagnostics } = useServices();
  const [pressFilter] = useState(() => createPressFilter({ clock }));
  const colorScheme = useColorScheme();
  const fontScale = useSystemFontScale();
  const isReady = useLaunch();

  // The native splash screen stays visible until the first view is rendered.
  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ColorSchemeContext value={colorScheme}>
          <FontScaleContext value={fontScale}>
            <PressFilterContext value={pressFilter}>
              <CallSheetHost>
                <ErrorBoundary FallbackComponent={RenderErrorScreen} onError={(error) => diagnostics.reportError('render_failed', error)}>
                  <RootNavigator />
                </ErrorBoundary>
              </CallSheetHost>
            </PressFilterContext>
            <Toast />
          </FontScaleContext>
        </ColorSchemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default AppShell;
