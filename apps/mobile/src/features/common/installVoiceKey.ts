import { Platform } from 'react-native';

export const INSTALL_VOICE_KEY =
  Platform.OS === 'ios' ? 'player.installVoiceIos' : 'player.installVoiceAndroid';
