import { type Place } from '@tour-guide/contracts';
import { isLandmark } from '@tour-guide/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CATEGORY_ICONS } from './categoryIcons';
import { Disc } from './Disc';
import { MIN_TOUCH_SIZE, useColors } from './theme';

export function SightIcon({ place }: { place: Place }): ReactElement {
  const colors = useColors();
  const Icon = CATEGORY_ICONS[place.category];
  return (
    <View style={styles.frame}>
      {isLandmark(place) ? (
        <Disc size={MIN_TOUCH_SIZE} color="accent" borderColor="surface">
          <Icon size={22} color={colors.onAccent} />
        </Disc>
      ) : (
        <Disc size={32} color="surface" borderColor="accent">
          <Icon size={16} color={colors.accent} />
        </Disc>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
