import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { FollowUp } from '../../domain/followUp';
import type { Tour } from '../../domain/tour';
import { Section } from '../../ui/Section';
import { Separator } from '../../ui/Separator';
import { useAnnouncement } from '../common/useAnnouncement';
import { FollowUpItem } from './FollowUpItem';

interface Props {
  tour: Tour;
  isReadingMode: boolean;
  lastSentFollowUp?: FollowUp;
  /** Receives the vertical offset, in the parent view, of a question that was just sent or answered. */
  onActivity: (offset: number) => void;
}

export function FollowUpThread({
  tour,
  isReadingMode,
  lastSentFollowUp,
  onActivity,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  useAnnouncement(isReadingMode ? (lastSentFollowUp?.answer ?? null) : null);

  // A layout event also fires when content above the thread changes height, which is no activity.
  const reportedFollowUp = useRef<FollowUp | null>(null);
  function reportActivity(followUp: FollowUp, offset: number): void {
    if (followUp !== lastSentFollowUp || followUp === reportedFollowUp.current) return;
    reportedFollowUp.current = followUp;
    onActivity(offset);
  }

  if (tour.followUps.length === 0) return null;
  return (
    <>
      <Separator />
      <Section title={t('question.heading')} />
      {tour.followUps.map((followUp) => (
        <View
          key={followUp.id}
          onLayout={({ nativeEvent }) => reportActivity(followUp, nativeEvent.layout.y)}
        >
          <FollowUpItem tour={tour} followUp={followUp} isReadingMode={isReadingMode} />
        </View>
      ))}
    </>
  );
}
