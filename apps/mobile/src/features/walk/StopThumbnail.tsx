import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tour } from '../../domain/tour';
import type { WalkStop } from '../../domain/walk/walk';
import { SPACING } from '../../ui/theme';
import { useIsTextLarge } from '../../ui/useIsTextLarge';
import { TourThumbnail } from '../common/TourThumbnail';
import { StopBadge } from './StopBadge';

interface Props {
  stop: WalkStop;
  stopNumber: number;
  tour: Tour | undefined;
}

/** With large text the number stands alone, because the name needs the width. */
export function StopThumbnail({ stop: { sight, status }, stopNumber, tour }: Props): ReactElement {
  const isTextLarge = useIsTextLarge();
  if (isTextLarge) return <StopBadge stopNumber={stopNumber} status={status} />;
  return (
    <View>
      <TourThumbnail tour={tour} category={sight.category} />
      <View style={styles.badge}>
        <StopBadge stopNumber={stopNumber} status={status} size={26} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -SPACING.sm, left: -SPACING.sm },
});
