import type { Language } from '@tour-guide/contracts';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { INSTALL_VOICE_KEY } from './installVoiceKey';
import { useConfirmation } from './useConfirmation';

/** Returns a function that resolves to true when `language` has a voice or the user accepts that it has none. */
export function useVoiceConfirmation(): (language: Language) => Promise<boolean> {
  const { t } = useTranslation();
  const { voiceStore } = useRuntime();
  const confirmAction = useConfirmation();

  return async (language) => {
    if (await voiceStore.checkVoice(language)) return true;
    return confirmAction({
      title: t('download.noVoiceTitle'),
      message: `${t('download.noVoiceMessage')}\n\n${t(INSTALL_VOICE_KEY)}`,
      confirmLabel: t('download.anyway'),
    });
  };
}
