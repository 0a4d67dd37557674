import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Sight } from '../../../domain/sight';
import { AppText } from '../../../ui/AppText';
import { SightIcon } from '../../../ui/SightIcon';
import { SPACING, useColors } from '../../../ui/theme';

const MARKER_SIZE = 52;

interface Props {
  sight: Sight;
  sightCount: number;
  isSelected: boolean;
}

/** A cluster looks like its most prominent sight, with a count, so that landmarks show at every zoom. */
export function MarkerIcon({ sight, sightCount, isSelected }: Props): ReactElement {
  const colors = useColors();
  const selectedStyle = { borderWidth: 3, borderColor: colors.text, backgroundColor: colors.accentFill };
  return (
    <View collapsable={false} style={[styles.marker, isSelected && selectedStyle]}>
      <SightIcon place={sight} />
      {sightCount > 1 && (
        <View style={[styles.badge, { backgroundColor: colors.text }]}>
          <AppText variant="caption" color="surface" allowFontScaling={false}>
            {sightCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    position: 'absolute',
    top: 2,
    right: 2,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: 9,
  },
});
