import type { PhotoCredit } from '@tour-guide/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useRuntime } from '../../contexts/RuntimeContext';
import { AppText } from '../../ui/AppText';
import { CORNER_RADIUS, SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface Props {
  /** Undefined while the photo loads. */
  uri: string | undefined;
  sightName: string;
  credit: PhotoCredit;
  aspectRatio?: number;
}

/** Only the credit is a link, so that a drag or a stray tap on the photo does not leave the app. */
export function SightPhoto({ uri, sightName, credit, aspectRatio = 16 / 9 }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { systemService } = useRuntime();
  return (
    <View style={[styles.frame, { aspectRatio, backgroundColor: colors.fill }]}>
      {uri !== undefined && (
        <Image
          role="img"
          alt={t('sight.photoLabel', { name: sightName })}
          source={{ uri }}
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      )}
      <Touchable role="link" onPress={() => void systemService.openUrl(credit.pageUrl)} style={styles.link}>
        <View style={[styles.credit, { backgroundColor: colors.surface }]}>
          <AppText variant="caption" color="accent" numberOfLines={1} ellipsizeMode="middle">
            {t('sight.photoCredit', { author: credit.author, license: credit.license })}
          </AppText>
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: CORNER_RADIUS,
  },
  link: { maxWidth: '100%', justifyContent: 'flex-end', padding: SPACING.xs },
  credit: { paddingHorizontal: SPACING.sm, borderRadius: SPACING.sm, opacity: 0.92 },
});
