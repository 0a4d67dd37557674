import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useRuntime } from '../../contexts/RuntimeContext';
import { Button } from '../../ui/Button';
import { SPACING } from '../../ui/theme';
import { Notice } from './Notice';

export function StorageNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { recordStorage, writeQueue } = useRuntime();
  const hasFailedWrites = useStore(writeQueue.store, ({ failedKeys }) => failedKeys.length > 0);
  const hasFailedReads = useStore(recordStorage.store, ({ unreadableKeys }) => unreadableKeys.length > 0);
  if (!hasFailedWrites && !hasFailedReads) return null;

  return (
    <View style={styles.container}>
      {hasFailedWrites ? (
        <Notice
          tone="error"
          message={t('common.saveFailed')}
          onRetry={() => void writeQueue.retryFailedWrites()}
        />
      ) : (
        <Notice tone="error" message={t('common.readFailed')}>
          <Button
            variant="plain"
            label={t('common.gotIt')}
            onPress={() => recordStorage.dismissUnreadableKeys()}
          />
        </Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { padding: SPACING.sm } });
