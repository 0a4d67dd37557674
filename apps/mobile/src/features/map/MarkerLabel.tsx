import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LABEL_SIZE, type LabelOffset } from '../../domain/placeMarkerLabels';
import { AppText } from '../../ui/AppText';
import { SPACING, useColors } from '../../ui/theme';

/** Larger labels would cover the markers around them. The list has every name at full size. */
const MAX_FONT_SCALE = 1.2;

export function MarkerLabel({ name, offset }: { name: string; offset: LabelOffset }): ReactElement {
  const colors = useColors();
  return (
    <View collapsable={false} style={[offset.x > 0 && styles.movedRight, offset.x < 0 && styles.movedLeft]}>
      <View style={[styles.label, { backgroundColor: colors.surface, borderColor: colors.separator }]}>
        <AppText
          variant="caption"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.text}
        >
          {name}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The offset suits the widest label, so a shorter one keeps to the end that is at its marker.
  movedRight: { width: LABEL_SIZE.width, alignItems: 'flex-start' },
  movedLeft: { width: LABEL_SIZE.width, alignItems: 'flex-end' },
  label: {
    maxWidth: LABEL_SIZE.width,
    height: LABEL_SIZE.height,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: LABEL_SIZE.height / 2,
    borderWidth: StyleSheet.hairlineWidth,
  },
  text: { fontWeight: '600' },
});
