import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useIsOnline } from '../../contexts/stateHooks';
import { MAX_QUESTION_LENGTH, parseQuestion } from '../../domain/followUp';
import { hasPendingFollowUp, type Tour } from '../../domain/tour';
import { AppText } from '../../ui/AppText';
import { Chip } from '../../ui/Chip';
import { HorizontalList } from '../../ui/HorizontalList';
import { IconButton } from '../../ui/IconButton';
import { TextField } from '../../ui/TextField';
import { SPACING } from '../../ui/theme';
import { Notice } from '../common/Notice';

const SUGGESTION_KEYS = ['question.simpler', 'question.child', 'question.lookFor', 'question.again'] as const;
const LENGTH_COUNTER_THRESHOLD = MAX_QUESTION_LENGTH - 50;

interface Props {
  tour: Tour;
  /** Returns what the user is hearing or reading now, which their question can refer to. */
  getCurrentSentence: () => string | null;
}

export function QuestionForm({ tour, getCurrentSentence }: Props): ReactElement {
  const { t } = useTranslation();
  const { followUpGenerator, questionDrafts } = useRuntime();
  const isOnline = useIsOnline();
  const [draft, setDraft] = useState(questionDrafts.get(tour.id)?.question ?? '');
  const canAsk = isOnline && !hasPendingFollowUp(tour);
  const suggestions = SUGGESTION_KEYS.map((key) => t(key, { lng: tour.language }));

  function getDraftSentence(): string | null {
    return questionDrafts.get(tour.id)?.currentSentence ?? null;
  }

  function updateDraft(text: string): void {
    // The narration moves on while the user types.
    const currentSentence = draft.trim() === '' ? getCurrentSentence() : getDraftSentence();
    questionDrafts.set(tour.id, { question: text, currentSentence });
    setDraft(text);
  }

  function sendDraft(): void {
    if (followUpGenerator.askQuestion(tour.id, draft, getDraftSentence()) !== 'sent') return;
    updateDraft('');
    Keyboard.dismiss();
  }

  return (
    <>
      {!isOnline && <Notice tone="offline" message={t('common.offline')} />}
      {isOnline && draft === '' && (
        <HorizontalList>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              accessibilityLanguage={tour.language}
              disabled={!canAsk}
              onPress={() => followUpGenerator.askQuestion(tour.id, suggestion, getCurrentSentence())}
            />
          ))}
        </HorizontalList>
      )}
      {draft.length >= LENGTH_COUNTER_THRESHOLD && (
        <AppText variant="caption" color="secondaryText">
          {t('question.length', { length: draft.length, maxLength: MAX_QUESTION_LENGTH })}
        </AppText>
      )}
      <View style={styles.inputRow}>
        <TextField
          label={t('question.label')}
          placeholder={t('question.placeholder')}
          value={draft}
          maxLength={MAX_QUESTION_LENGTH}
          enterKeyHint="send"
          onChangeText={updateDraft}
          onSubmitEditing={sendDraft}
        />
        <IconButton
          variant="primary"
          icon={ArrowUp}
          label={t('question.send')}
          disabled={!canAsk || parseQuestion(draft) === null}
          onPress={sendDraft}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  inputRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
