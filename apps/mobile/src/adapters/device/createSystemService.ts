import type { Coordinates } from '@tour-guide/geo';
import { noop } from 'es-toolkit/function/noop';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { Alert, Linking, Platform, Share, Vibration } from 'react-native';
import type { ConfirmationDialog, SystemService } from '../../services/SystemService';

export function createSystemService(): SystemService {
  return {
    getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
    createUuid: randomUUID,
    async shareText({ title, message }) {
      // Android takes an email's subject from `title`, and iOS from `subject`.
      await Share.share({ title, message }, { subject: title });
    },
    async openUrl(url) {
      await Linking.openURL(url);
    },
    openAppSettings: () => Linking.openSettings(),
    async openDirections(destination) {
      await Linking.openURL(buildDirectionsUrl(destination));
    },
    vibrateDevice: () => Vibration.vibrate(),
    keepScreenOn,
    confirmAction,
  };
}

/** Android rejects both calls while the app has no activity, and so no screen to keep on. */
function keepScreenOn(): () => void {
  const tag = randomUUID();
  const activation = activateKeepAwakeAsync(tag).catch(noop);
  return () => void activation.then(() => deactivateKeepAwake(tag)).catch(noop);
}

function buildDirectionsUrl({ lat, lng }: Coordinates): string {
  const destination = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}&dirflg=w`
    : `https://www.google.com/maps/dir/?api=1&destination=${destination}&travelmode=walking`;
}

function confirmAction({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
}: ConfirmationDialog): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}
