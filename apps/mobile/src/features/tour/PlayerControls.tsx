import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useIsSpeaking, useSettings } from '../../contexts/stateHooks';
import { SPEECH_RATES } from '../../domain/settings';
import type { Tour } from '../../domain/tour';
import { findControlledItem } from '../../state/playback/queueState';
import { AppText } from '../../ui/AppText';
import { ProgressBar } from '../../ui/ProgressBar';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { Notice } from '../common/Notice';
import { PlayButton } from '../common/PlayButton';

export function PlayerControls({ tour }: { tour: Tour }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { playbackController, progressStore, speechQueue } = useRuntime();
  const defaultRate = useSettings().speechRate;
  const item = useStore(speechQueue.store, findControlledItem);
  const progress = useStore(progressStore.getStore(tour.id));
  const isLoaded = item?.tourId === tour.id;
  const isPlaying = useIsSpeaking() && isLoaded && item.pauseReason === null;

  function startPlayback(): void {
    if (isLoaded) playbackController.resumePlayback();
    else playbackController.playTour(tour.id);
  }

  return (
    <>
      {isLoaded && item.pauseReason === 'error' && <Notice tone="error" message={t('player.speechFailed')} />}
      <View style={styles.progress}>
        <ProgressBar
          label={t('player.progress')}
          fraction={progress.lastPlayedPositionChar / tour.narration.length}
        />
      </View>
      <View style={styles.controls}>
        <Touchable
          isRepeatable
          aria-label={t('player.skipBack')}
          onPress={() => playbackController.skipBack(tour.id)}
          style={styles.skipButton}
        >
          <RotateCcw size={40} strokeWidth={1.3} color={colors.accent} />
          <AppText variant="caption" color="accent" allowFontScaling={false} style={styles.skipSeconds}>
            15
          </AppText>
        </Touchable>
        <PlayButton isPlaying={isPlaying} onPlay={startPlayback} />
        <View style={styles.rates}>
          <SegmentedControl
            label={t('player.speed')}
            options={SPEECH_RATES}
            value={progress.speechRate ?? defaultRate}
            getOptionLabel={(rate) => t('player.rate', { rate })}
            onChange={(rate) => playbackController.setRate(tour.id, rate)}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // On the footer's upper edge, where it takes no height.
  progress: { position: 'absolute', top: 0, left: 0, right: 0 },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.sm,
  },
  skipButton: { alignItems: 'center', justifyContent: 'center' },
  skipSeconds: { position: 'absolute', fontWeight: '600' },
  rates: { flexGrow: 1 },
});
