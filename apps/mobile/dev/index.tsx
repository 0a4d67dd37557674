import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { LogBox, StyleSheet, View } from 'react-native';
import { createHttpServices } from '../src/adapters/http/createHttpServices';
import { createOperatorServices } from '../src/adapters/http/createOperatorServices';
import { App } from '../src/app/App';
import { createRuntime } from '../src/app/createRuntime';
import { createFakeServices } from './fakes/createFakeServices';
import { PreviewSightMap } from './PreviewSightMap';

const fakes = createFakeServices({
  languageTags: [...navigator.languages],
  speech: { charactersPerSecond: 15 },
});
fakes.narrationService.setBehavior({ delayMs: 1_500 });
// Lets a developer or a script reach each state from the browser's console: fakes.networkService.setOnline(false).
Object.assign(globalThis, { fakes });

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const httpServices = apiUrl ? createHttpServices(apiUrl) : {};
const operatorServices = createOperatorServices({
  privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
  reportUrl: process.env.EXPO_PUBLIC_REPORT_URL,
});
const runtime = createRuntime({ ...fakes, ...httpServices, ...operatorServices });

LogBox.ignoreLogs(['BackHandler is not supported on web']);

function Preview(): ReactElement {
  return (
    <View style={styles.phone}>
      <App runtime={runtime} SightMap={PreviewSightMap} />
    </View>
  );
}

const styles = StyleSheet.create({
  phone: { flex: 1, marginHorizontal: 'auto', maxWidth: 430, maxHeight: 932, overflow: 'hidden' },
});

registerRootComponent(Preview);
