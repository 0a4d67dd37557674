import type { PhotoCredit } from '@tour-guide/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useRuntime } from '../../contexts/RuntimeContext';
import { AppText } from '../../ui/AppText';
import { CORNER_RADIUS, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface Props {
  uri: string;
  sightName: string;
  credit: PhotoCredit;
}

/** Only the credit is a link, because a photo that loads late can take the position of "Listen" during a press. */
export function SightPhoto({ uri, sightName, credit }: Props): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { systemService } = useRuntime();
  return (
    <View>
      <Image
        role="img"
        alt={t('sight.photoLabel', { name: sightName })}
        source={{ uri }}
        accessibilityIgnoresInvertColors
        style={[styles.image, { backgroundColor: colors.fill }]}
      />
      <Touchable role="link" onPress={() => void systemService.openUrl(credit.pageUrl)} style={styles.credit}>
        <AppText variant="caption" color="accent">
          {t('sight.photoCredit', { author: credit.author, license: credit.license })}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  credit: { alignSelf: 'flex-start', justifyContent: 'center' },
  image: { width: '100%', aspectRatio: 16 / 9, borderRadius: CORNER_RADIUS },
});
