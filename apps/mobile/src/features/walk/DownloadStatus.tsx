import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { DownloadProgress } from '../../domain/walk/downloadProgress';
import type { Walk } from '../../domain/walk/walk';
import { Button } from '../../ui/Button';
import { ProgressBar } from '../../ui/ProgressBar';
import { Section } from '../../ui/Section';
import { FailureNotice } from '../common/FailureNotice';
import { Notice } from '../common/Notice';
import { useIsWalkSaved } from '../common/useIsWalkSaved';
import { useVoiceConfirmation } from '../common/useVoiceConfirmation';

interface Props {
  walk: Walk;
  progress: DownloadProgress;
}

export function DownloadStatus({ walk, progress }: Props): ReactElement {
  const { t } = useTranslation();
  const { walkDownloader } = useRuntime();
  const confirmVoice = useVoiceConfirmation();
  const { isActive, isComplete, playableCount, failure, stopStatuses } = progress;
  const isSaved = useIsWalkSaved(walk);
  if (isComplete) return <Notice message={t(isSaved ? 'download.complete' : 'download.unsaved')} />;

  async function downloadWalk(): Promise<void> {
    if (await confirmVoice(walk.language)) await walkDownloader.downloadWalk(walk.id);
  }

  const progressLabel = t('download.progress', { done: playableCount, total: walk.stops.length });
  const isRetry = failure !== null || stopStatuses.includes('incomplete');
  return (
    <Section
      title={progressLabel}
      footnote={walk.isDownloadPending && !isActive ? t('download.willResume') : undefined}
    >
      <ProgressBar label={progressLabel} fraction={playableCount / walk.stops.length} />
      {failure && !isActive && <FailureNotice failure={failure} defaultMessage={t('download.failed')} />}
      {isActive ? (
        <Button
          variant="secondary"
          label={t('download.cancel')}
          onPress={() => walkDownloader.cancelDownload(walk.id)}
        />
      ) : (
        <Button
          variant="secondary"
          icon={Download}
          label={t(isRetry ? 'common.retry' : 'download.start')}
          onPress={() => void downloadWalk()}
        />
      )}
    </Section>
  );
}
