import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Sight } from '../../domain/sight';
import { AppText } from '../../ui/AppText';

export function TourTitle({ sight }: { sight: Sight }): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <AppText variant="label" color="accent">
        {t(`categories.${sight.category}`)}
      </AppText>
      <AppText role="heading" variant="narrationTitle">
        {sight.name}
      </AppText>
      {sight.localName !== null && <AppText color="secondaryText">{sight.localName}</AppText>}
    </View>
  );
}
