import type { PhotoCredit } from '@tour-guide/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { useRuntime } from '../../contexts/RuntimeContext';
import { AppText } from '../../ui/AppText';
import { CORNER_RADIUS, SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface Props {
  uri: string;
  sightName: string;
  credit: PhotoCredit;
}

/** A photo and its credit, which link to the photo's license page. */
export function SightPhoto({ uri, sightName, credit }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { systemService } = useRuntime();
  const creditText = t('sight.photoCredit', { author: credit.author, license: credit.license });
  return (
    <Touchable
      role="link"
      aria-label={`${t('sight.photoLabel', { name: sightName })}. ${creditText}`}
      onPress={() => void systemService.openUrl(credit.pageUrl)}
      style={styles.figure}
    >
      <Image
        source={{ uri }}
        accessibilityIgnoresInvertColors
        style={[styles.image, { backgroundColor: colors.fill }]}
      />
      <AppText variant="caption" color="secondaryText">
        {creditText}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  figure: { gap: SPACING.xs },
  image: { width: '100%', aspectRatio: 16 / 9, borderRadius: CORNER_RADIUS },
});
