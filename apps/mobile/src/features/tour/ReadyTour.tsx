import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { FollowUp } from '../../domain/followUp';
import { getVisibleText, type VerticalRange } from '../../domain/paragraphLayout';
import type { Paragraph } from '../../domain/splitParagraphs';
import type { Tour } from '../../domain/tour';
import { ScrollContent } from '../../ui/ScrollContent';
import { useIsKeyboardVisible } from '../../ui/useIsKeyboardVisible';
import { useIsTextLarge } from '../../ui/useIsTextLarge';
import { INSTALL_VOICE_KEY } from '../common/installVoiceKey';
import { Notice } from '../common/Notice';
import { Screen } from '../common/Screen';
import { useAnnouncement } from '../common/useAnnouncement';
import { useAppActivation } from '../common/useAppActivation';
import { AiNotice } from './AiNotice';
import { FollowUpThread } from './FollowUpThread';
import { NarrationText } from './NarrationText';
import { PlayerControls } from './PlayerControls';
import { QuestionForm } from './QuestionForm';
import { QuestionSuggestions } from './QuestionSuggestions';
import { RetellButton, RewriteButton } from './RegenerationButtons';
import { ReportButton } from './ReportButton';
import { TourPhoto } from './TourPhoto';
import { TourSources } from './TourSources';
import { TourTitle } from './TourTitle';
import { useAutoScroll } from './useAutoScroll';

export function ReadyTour({ tour }: { tour: Tour }): ReactElement {
  const { t } = useTranslation();
  const { followUpGenerator } = useRuntime();
  const isReadingMode = useIsReadingMode(tour.language);
  const { scrollViewProps, followOffset, scrollToOffset, getViewport } = useAutoScroll();
  const paragraphLayouts = useRef(new Map<Paragraph, VerticalRange>());
  const lastSentFollowUp = useLastSentFollowUp(tour);
  const isKeyboardVisible = useIsKeyboardVisible();
  const isTextLarge = useIsTextLarge();
  useAnnouncement(isReadingMode ? t('tour.readyToRead') : null);

  // With large text, the controls would push the question field under the keyboard.
  const areControlsVisible = !isReadingMode && !(isKeyboardVisible && isTextLarge);

  function getCurrentSentence(): string | null {
    return isReadingMode
      ? getVisibleText(paragraphLayouts.current, getViewport())
      : followUpGenerator.getCurrentSentence(tour.id);
  }

  /** The status of a pending or failed question stays in view while the narration goes on. */
  function followHighlight(offset: number): void {
    if (!lastSentFollowUp || lastSentFollowUp.status === 'answered') followOffset(offset);
  }

  return (
    <Screen
      background="surface"
      tourId={tour.id}
      footer={
        <>
          {areControlsVisible && <PlayerControls tour={tour} />}
          <QuestionForm tour={tour} getCurrentSentence={getCurrentSentence} />
        </>
      }
    >
      <ScrollContent {...scrollViewProps}>
        <TourTitle sight={tour.sight} />
        <RetellButton tour={tour} />
        {isReadingMode && <Notice message={t('player.noVoice')} hint={t(INSTALL_VOICE_KEY)} />}
        <AiNotice />
        <NarrationText
          tour={tour}
          isReadingMode={isReadingMode}
          photo={<TourPhoto tour={tour} />}
          onHighlightMove={followHighlight}
          onParagraphLayout={(paragraph, layout) => paragraphLayouts.current.set(paragraph, layout)}
        />
        <TourSources tour={tour} />
        <RewriteButton tour={tour} />
        <ReportButton kind="narration" tour={tour} text={tour.narration} />
        <FollowUpThread
          tour={tour}
          isReadingMode={isReadingMode}
          lastSentFollowUp={lastSentFollowUp}
          onActivity={scrollToOffset}
        />
        {!isKeyboardVisible && <QuestionSuggestions tour={tour} getCurrentSentence={getCurrentSentence} />}
      </ScrollContent>
    </Screen>
  );
}

/** Returns the follow-up that was last pending while this screen was open. */
function useLastSentFollowUp({ followUps }: Tour): FollowUp | undefined {
  const pendingId = followUps.find(({ status }) => status === 'pending')?.id;
  const [lastSentId, setLastSentId] = useState(pendingId);
  if (pendingId !== undefined && pendingId !== lastSentId) setLastSentId(pendingId);
  return followUps.find(({ id }) => id === lastSentId);
}

/** Checks again when the user returns to the app, in case they installed a voice. */
function useIsReadingMode(language: Tour['language']): boolean {
  const { voiceStore } = useRuntime();
  useEffect(() => void voiceStore.checkVoice(language), [voiceStore, language]);
  useAppActivation(() => void voiceStore.checkVoice(language));
  return useStore(voiceStore.store, (voices) => voices[language] === false);
}
