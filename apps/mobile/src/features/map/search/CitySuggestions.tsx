import type { Place } from '@tour-guide/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../contexts/stateHooks';
import { AppText } from '../../../ui/AppText';
import { Chip } from '../../../ui/Chip';
import { HorizontalList } from '../../../ui/HorizontalList';
import { useBundledCities } from './useBundledCities';

export function CitySuggestions({ onSelect }: { onSelect: (city: Place) => void }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const cities = useBundledCities();
  return (
    <>
      <AppText variant="headline">{t('map.chooseCity')}</AppText>
      <HorizontalList aria-label={t('search.popularCities')}>
        {cities.map((city) => (
          <Chip key={city.id} label={city.name} disabled={!isOnline} onPress={() => onSelect(city)} />
        ))}
      </HorizontalList>
    </>
  );
}
