import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { IsListDefaultContext } from '../contexts/IsListDefaultContext';
import { RuntimeContext } from '../contexts/RuntimeContext';
import { SightMapContext } from '../contexts/SightMapContext';
import { useAppActivation } from '../features/common/useAppActivation';
import type { SightMapComponent } from '../services/SightMap';
import type { Runtime } from '../state/Runtime';
import { Navigation } from './Navigation';

interface Props {
  runtime: Runtime;
  /** Null where no map can be shown; the app then lists the sights. */
  SightMap: SightMapComponent | null;
  /** Opens on the list, with the map one press away. */
  isListDefault?: boolean;
}

export function App({ runtime, SightMap, isListDefault = false }: Props): ReactElement | null {
  const { initialization, locationStore, playbackController, walkDownloader, walkGuide, walkTracker } =
    runtime;
  const [isInitialized, setIsInitialized] = useState(false);

  useEffect(() => {
    void initialization.then(() => setIsInitialized(true));
  }, [initialization]);

  useAppActivation(() => {
    walkGuide.suspendAbandonedWalk();
    walkDownloader.resumeDownloads();
    // The user can change the location permission in system settings.
    void locationStore.loadPermission();
    void walkTracker.refreshTracking();
  });

  if (!isInitialized) return null;
  return (
    <RuntimeContext value={runtime}>
      <SightMapContext value={SightMap}>
        <QueryClientProvider client={runtime.queryClient}>
          <I18nextProvider i18n={runtime.i18n}>
            <GestureHandlerRootView onMagicTap={() => playbackController.togglePlayback()}>
              <SafeAreaProvider>
                <IsListDefaultContext value={isListDefault}>
                  <Navigation />
                </IsListDefaultContext>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </I18nextProvider>
        </QueryClientProvider>
      </SightMapContext>
    </RuntimeContext>
  );
}
