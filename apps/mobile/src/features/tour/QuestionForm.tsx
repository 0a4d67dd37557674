import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useIsOnline } from '../../contexts/stateHooks';
import { MAX_QUESTION_LENGTH, parseQuestion } from '../../domain/followUp';
import { hasPendingFollowUp } from '../../domain/tour';
import { AppText } from '../../ui/AppText';
import { DoubleTapGuard } from '../../ui/DoubleTapGuard';
import { IconButton } from '../../ui/IconButton';
import { TextField } from '../../ui/TextField';
import { SPACING } from '../../ui/theme';
import { useIsKeyboardVisible } from '../../ui/useIsKeyboardVisible';
import { Notice } from '../common/Notice';
import { type QuestionProps, QuestionSuggestions } from './QuestionSuggestions';

const LENGTH_COUNTER_THRESHOLD = MAX_QUESTION_LENGTH - 50;

export function QuestionForm({ tour, getCurrentSentence }: QuestionProps): ReactElement {
  const { t } = useTranslation();
  const { followUpGenerator, questionDrafts } = useRuntime();
  const isOnline = useIsOnline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [draft, setDraft] = useState(questionDrafts.get(tour.id)?.question ?? '');
  const canAsk = isOnline && !hasPendingFollowUp(tour);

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
      {isKeyboardVisible && draft === '' && (
        <QuestionSuggestions tour={tour} getCurrentSentence={getCurrentSentence} />
      )}
      {draft.length >= LENGTH_COUNTER_THRESHOLD && (
        <AppText variant="caption" color="secondaryText">
          {t('question.length', { length: draft.length, maxLength: MAX_QUESTION_LENGTH })}
        </AppText>
      )}
      <View style={styles.inputRow}>
        <DoubleTapGuard style={styles.field}>
          <TextField
            label={t('question.label')}
            placeholder={t('question.placeholder')}
            value={draft}
            maxLength={MAX_QUESTION_LENGTH}
            enterKeyHint="send"
            onChangeText={updateDraft}
            onSubmitEditing={sendDraft}
          />
        </DoubleTapGuard>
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
  field: { flex: 1, flexDirection: 'row' },
});
