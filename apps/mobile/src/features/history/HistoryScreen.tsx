import Headphones from 'lucide-react-native/icons/headphones';
import { type ReactElement, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useTours } from '../../contexts/stateHooks';
import type { Tour } from '../../domain/tour';
import type { Walk } from '../../domain/walk/walk';
import { AppText } from '../../ui/AppText';
import { EmptyState } from '../../ui/EmptyState';
import { LIST_WINDOW_SIZE } from '../../ui/listWindowSize';
import { Separator } from '../../ui/Separator';
import { SPACING } from '../../ui/theme';
import type { ScreenProps } from '../common/routes';
import { Screen } from '../common/Screen';
import { ClearHistoryButton } from './ClearHistoryButton';
import { TourRow } from './TourRow';
import { WalkRow } from './WalkRow';

export function HistoryScreen({ navigation }: ScreenProps<'History'>): ReactElement {
  const { t } = useTranslation();
  const tours = useTours();
  const { walks } = useStore(useRuntime().walkStore.store);
  const sections = [
    { key: 'walks', title: t('history.walks'), data: walks },
    { key: 'tours', title: t('history.tours'), data: tours },
  ].filter(({ data }) => data.length > 0);
  const isEmpty = sections.length === 0;

  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: isEmpty ? undefined : () => <ClearHistoryButton /> });
  }, [navigation, isEmpty]);

  return (
    <Screen>
      <SectionList<Tour | Walk, { title: string }>
        sections={sections}
        keyExtractor={({ id }) => id}
        windowSize={LIST_WINDOW_SIZE}
        renderItem={({ item }) => ('stops' in item ? <WalkRow walk={item} /> : <TourRow tour={item} />)}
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
  sectionHeader: { padding: SPACING.lg, paddingBottom: SPACING.sm },
});
