import { uniqBy } from 'es-toolkit/array/uniqBy';
import Headphones from 'lucide-react-native/icons/headphones';
import { type ReactElement, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useTours } from '../../contexts/stateHooks';
import { getRequestKey, type Tour } from '../../domain/tour';
import type { Walk } from '../../domain/walk/walk';
import { AppText } from '../../ui/AppText';
import { EmptyState } from '../../ui/EmptyState';
import { LIST_WINDOW_SIZE } from '../../ui/listWindowSize';
import { Separator } from '../../ui/Separator';
import { SPACING } from '../../ui/theme';
import { Notice } from '../common/Notice';
import type { ScreenProps } from '../common/routes';
import { Screen } from '../common/Screen';
import { ClearHistoryButton } from './ClearHistoryButton';
import { TourRow } from './TourRow';
import { WalkRow } from './WalkRow';

export function HistoryScreen({ navigation }: ScreenProps<'History'>): ReactElement {
  const { t } = useTranslation();
  const { dataDeleter, recordStorage, walkStore } = useRuntime();
  const [hasDeletionFailed, setHasDeletionFailed] = useState(false);
  const tours = useTours().filter(({ wasOpened }) => wasOpened);
  const latestTours = new Set(
    uniqBy(
      tours.filter(({ status }) => status === 'ready'),
      getRequestKey,
    ),
  );
  const { walks } = useStore(walkStore.store);
  const { unreadableKeys } = useStore(recordStorage.store);
  const sections = [
    { key: 'walks', title: t('history.walks'), data: walks },
    { key: 'tours', title: t('history.tours'), data: tours },
  ].filter(({ data }) => data.length > 0);
  const canClear = sections.length > 0 || unreadableKeys.length > 0 || hasDeletionFailed;

  useLayoutEffect(() => {
    function clearHistory(): void {
      setHasDeletionFailed(false);
      dataDeleter.clearHistory().catch(() => setHasDeletionFailed(true));
    }
    navigation.setOptions({
      headerRight: canClear ? () => <ClearHistoryButton onConfirm={clearHistory} /> : undefined,
    });
  }, [navigation, canClear, dataDeleter]);

  return (
    <Screen>
      {hasDeletionFailed && (
        <View style={styles.notice}>
          <Notice tone="error" message={t('settings.deleteFailed')} />
        </View>
      )}
      <SectionList<Tour | Walk, { title: string }>
        sections={sections}
        keyExtractor={({ id }) => id}
        windowSize={LIST_WINDOW_SIZE}
        renderItem={({ item }) =>
          'stops' in item ? (
            <WalkRow walk={item} />
          ) : (
            <TourRow tour={item} isLatestVersion={latestTours.has(item)} />
          )
        }
        renderSectionHeader={({ section }) => (
          <AppText role="heading" variant="label" color="secondaryText" style={styles.sectionHeader}>
            {section.title}
          </AppText>
        )}
        stickySectionHeadersEnabled={false}
        ItemSeparatorComponent={Separator}
        ListEmptyComponent={
          <EmptyState icon={Headphones} title={t('history.empty')} message={t('history.emptyHint')} />
        }
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  notice: { padding: SPACING.sm },
  sectionHeader: { padding: SPACING.lg, paddingBottom: SPACING.sm },
});
