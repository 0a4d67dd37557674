import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useIsOnline } from '../../contexts/stateHooks';
import { hasPendingFollowUp, type Tour } from '../../domain/tour';
import { Chip } from '../../ui/Chip';
import { HorizontalList } from '../../ui/HorizontalList';

const SUGGESTION_KEYS = ['question.simpler', 'question.child', 'question.lookFor', 'question.again'] as const;

export interface QuestionProps {
  tour: Tour;
  /** Returns what the user is hearing or reading now, which their question can refer to. */
  getCurrentSentence: () => string | null;
}

/** Questions that one tap sends, in the tour's language. */
export function QuestionSuggestions({ tour, getCurrentSentence }: QuestionProps): ReactElement | null {
  const { t } = useTranslation();
  const { followUpGenerator } = useRuntime();
  if (!useIsOnline()) return null;
  const suggestions = SUGGESTION_KEYS.map((key) => t(key, { lng: tour.language }));

  function sendSuggestion(suggestion: string): void {
    followUpGenerator.askQuestion(tour.id, suggestion, getCurrentSentence());
    Keyboard.dismiss();
  }

  return (
    <HorizontalList>
      {suggestions.map((suggestion) => (
        <Chip
          key={suggestion}
          label={suggestion}
          accessibilityLanguage={tour.language}
          disabled={hasPendingFollowUp(tour)}
          onPress={() => sendSuggestion(suggestion)}
        />
      ))}
    </HorizontalList>
  );
}
