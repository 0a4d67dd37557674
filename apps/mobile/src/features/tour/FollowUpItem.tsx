import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { FollowUp } from '../../domain/followUp';
import { hasPendingFollowUp, type Tour } from '../../domain/tour';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { CORNER_RADIUS, SPACING, useColors } from '../../ui/theme';
import { FailureNotice } from '../common/FailureNotice';
import { LoadingLabel } from '../common/LoadingLabel';
import { ReportButton } from './ReportButton';
import { useTourSharing } from './useTourSharing';

interface Props {
  tour: Tour;
  followUp: FollowUp;
  isReadingMode: boolean;
}

export function FollowUpItem({ tour, followUp, isReadingMode }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { followUpGenerator, playbackController } = useRuntime();
  const shareText = useTourSharing(tour);
  const { id, question, answer, status, failure } = followUp;

  function shareAnswer(): void {
    shareText([question, answer].join('\n'));
  }

  return (
    <View style={styles.item}>
      <View style={[styles.question, { backgroundColor: colors.fill }]}>
        <AppText>{question}</AppText>
      </View>
      {status === 'pending' && <LoadingLabel label={t('question.pending')} />}
      {status === 'failed' && (
        <FailureNotice
          failure={failure}
          defaultMessage={t('question.failed')}
          onRetry={hasPendingFollowUp(tour) ? undefined : () => followUpGenerator.retryFollowUp(tour.id, id)}
        >
          <Button
            variant="destructive"
            label={t('common.delete')}
            onPress={() => followUpGenerator.deleteFollowUp(followUp)}
          />
        </FailureNotice>
      )}
      {status === 'answered' && (
        <AppText
          variant="narration"
          accessibilityRole="text"
          accessibilityLanguage={tour.language}
          accessibilityActions={[{ name: 'share', label: t('tour.share') }]}
          onAccessibilityAction={shareAnswer}
          onLongPress={shareAnswer}
        >
          {answer}
        </AppText>
      )}
      {status === 'answered' && !isReadingMode && (
        <Button
          variant="plain"
          icon={Volume2}
          label={t('question.readAloud')}
          onPress={() => playbackController.playAnswer(tour.id, id)}
          style={styles.readButton}
        />
      )}
      {answer !== null && <ReportButton kind="answer" tour={tour} text={answer} />}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: SPACING.sm },
  question: { alignSelf: 'flex-end', maxWidth: '88%', padding: SPACING.md, borderRadius: CORNER_RADIUS },
  readButton: { alignSelf: 'flex-start', paddingLeft: 0 },
});
