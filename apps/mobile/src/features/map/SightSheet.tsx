import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Sight } from '../../domain/sight';
import { Button } from '../../ui/Button';
import { FLOATING_SHADOW, SPACING, useColors } from '../../ui/theme';
import { PlaceRow } from './PlaceRow';
import { SightDetails } from './SightDetails';
import { useSightDistances } from './useSightDistances';

interface Props {
  /** One sight shows its details. Several, which share a position, show as a list to choose from. */
  sights: Sight[];
  onSelect: (sights: Sight[]) => void;
}

export function SightSheet({ sights, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { formatSightDistance, formatDistanceFromUser } = useSightDistances();
  const [firstSight] = sights;

  function closeSheet(): void {
    onSelect([]);
  }

  return (
    // By default the library hides the content from screen readers, and labels its background and handle in English.
    <BottomSheet
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      backgroundComponent={null}
      handleComponent={SheetHandle}
      enablePanDownToClose
      topInset={insets.top}
      onClose={closeSheet}
      style={[styles.sheet, { backgroundColor: colors.surface }]}
    >
      <BottomSheetScrollView
        onAccessibilityEscape={closeSheet}
        contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.md }}
      >
        {sights.length === 1 ? (
          <SightDetails
            key={firstSight.id}
            sight={firstSight}
            distanceText={formatSightDistance(firstSight) ?? formatDistanceFromUser(firstSight)}
            onClose={closeSheet}
          />
        ) : (
          <>
            {sights.map((sight) => (
              <PlaceRow
                key={sight.id}
                place={sight}
                locationText={formatSightDistance(sight)}
                onPress={() => onSelect([sight])}
              />
            ))}
            <Button variant="plain" label={t('common.close')} onPress={closeSheet} />
          </>
        )}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

function SheetHandle(): ReactElement {
  const colors = useColors();
  return <View style={[styles.handle, { backgroundColor: colors.separator }]} />;
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: SPACING.xl, borderTopRightRadius: SPACING.xl, boxShadow: FLOATING_SHADOW },
  handle: { alignSelf: 'center', width: 36, height: 5, margin: SPACING.sm, borderRadius: 3 },
});
