import { useMutation } from '@tanstack/react-query';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { Tour } from '../../domain/tour';
import { Button } from '../../ui/Button';
import { LoadingLabel } from '../common/LoadingLabel';
import { Notice } from '../common/Notice';
import { useConfirmation } from '../common/useConfirmation';

interface Props {
  kind: 'narration' | 'answer';
  tour: Tour;
  text: string;
}

/** Reports `text` to the operator after a confirmation, and then shows the outcome in its place. */
export function ReportButton({ kind, tour, text }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { reportService } = useRuntime();
  const confirmAction = useConfirmation();
  const { mutate, status } = useMutation({ mutationFn: reportService?.sendReport });
  if (!reportService) return null;

  function sendReport(): void {
    mutate({ sightId: tour.sight.id, language: tour.language, text });
  }

  async function confirmReport(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t(`report.${kind}`),
      message: t('report.explanation'),
      confirmLabel: t('report.send'),
    });
    if (isConfirmed) sendReport();
  }

  switch (status) {
    case 'idle':
      return (
        <Button
          variant="plain"
          icon={Flag}
          label={t(`report.${kind}`)}
          onPress={() => void confirmReport()}
          style={styles.button}
        />
      );
    case 'pending':
      return <LoadingLabel label={t('report.sending')} />;
    case 'error':
      return <Notice tone="error" message={t('report.failed')} onRetry={sendReport} />;
    case 'success':
      return <Notice message={t('report.sent')} />;
  }
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start', paddingLeft: 0 } });
