import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { Tour } from '../../domain/tour';
import { ScrollContent } from '../../ui/ScrollContent';
import { useIsKeyboardVisible } from '../../ui/useIsKeyboardVisible';
import { useIsTextLarge } from '../../ui/useIsTextLarge';
import { INSTALL_VOICE_KEY } from '../common/installVoiceKey';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { SightPhoto } from '../common/SightPhoto';
import { useAnnouncement } from '../common/useAnnouncement';
import { useAppActivation } from '../common/useAppActivation';
import { AiNotice } from './AiNotice';
import { FollowUpThread } from './FollowUpThread';
import { NarrationText } from './NarrationText';
import { PlayerControls } from './PlayerControls';
import { QuestionForm } from './QuestionForm';
import { RetellButton, TellAgainButton } from './RegenerationButtons';
import { TourSources } from './TourSources';
import { TourTitle } from './TourTitle';
import { useAutoScroll } from './useAutoScroll';

export function ReadyTour({ tour }: { tour: Tour }): ReactElement {
  const { t } = useTranslation();
  const { photoFileService } = useRuntime();
  const isReadingMode = useIsReadingMode(tour.language);
  const { scrollViewProps, followOffset, scrollToOffset } = useAutoScroll();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isTextLarge = useIsTextLarge();
  useAnnouncement(isReadingMode ? t('tour.readyToRead') : null);

  // With large text, the controls would push the question field under the keyboard.
  const areControlsVisible = !isReadingMode && !(isKeyboardVisible && isTextLarge);

  return (
    <Screen
      background="surface"
      tourId={tour.id}
      footer={
        <>
          {areControlsVisible && <PlayerControls tour={tour} />}
          <QuestionForm tour={tour} />
        </>
      }
    >
      <ScrollContent {...scrollViewProps}>
        <TourTitle sight={tour.sight} />
        <RetellButton tour={tour} />
        {isReadingMode && <Notice message={t('player.noVoice')} hint={t(INSTALL_VOICE_KEY)} />}
        {tour.photoFileName !== null && tour.photoCredit && (
          <SightPhoto
            uri={photoFileService.getPhotoUri(tour.photoFileName)}
            sightName={tour.sight.name}
            credit={tour.photoCredit}
          />
        )}
        <AiNotice />
        <NarrationText tour={tour} isReadingMode={isReadingMode} onHighlightMove={followOffset} />
        <TourSources tour={tour} />
        <TellAgainButton tour={tour} />
        <FollowUpThread tour={tour} isReadingMode={isReadingMode} onActivity={scrollToOffset} />
      </ScrollContent>
    </Screen>
  );
}

/** Checks again when the user returns to the app, in case they installed a voice. */
function useIsReadingMode(language: Tour['language']): boolean {
  const { voiceStore } = useRuntime();
  useEffect(() => void voiceStore.checkVoice(language), [voiceStore, language]);
  useAppActivation(() => void voiceStore.checkVoice(language));
  return useStore(voiceStore.store, (voices) => voices[language] === false);
}
