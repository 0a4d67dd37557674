import ExternalLink from 'lucide-react-native/icons/external-link';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { Row } from '../../ui/Row';
import { RowGroup } from '../../ui/RowGroup';
import { Section } from '../../ui/Section';
import { Notice } from '../common/Notice';
import { useConfirmation } from '../common/useConfirmation';

export function PrivacySection(): ReactElement {
  const { t } = useTranslation();
  const { dataDeleter, privacyPolicyUrl, systemService } = useRuntime();
  const confirmAction = useConfirmation();
  const [hasDeletionFailed, setHasDeletionFailed] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('settings.deleteTitle'),
      message: t('settings.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await dataDeleter.deleteAllData().catch(() => setHasDeletionFailed(true));
  }

  return (
    <Section title={t('settings.privacy')} footnote={t('settings.privacyHint')}>
      <RowGroup>
        {privacyPolicyUrl !== null && (
          <Row
            role="link"
            title={t('settings.privacyPolicy')}
            trailingIcon={ExternalLink}
            onPress={() => void systemService.openUrl(privacyPolicyUrl)}
          />
        )}
        <Row title={t('settings.deleteAll')} titleColor="danger" onPress={() => void confirmDeletion()} />
      </RowGroup>
      {hasDeletionFailed && <Notice tone="error" message={t('settings.deleteFailed')} />}
    </Section>
  );
}
