import { type Place } from '@tour-guide/contracts';
import { isLandmark } from '@tour-guide/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../ui/Row';
import { SightIcon } from '../../ui/SightIcon';
import { formatPlaceSummary } from './formatPlaceSummary';

interface Props {
  place: Place;
  locationText: string | null;
  onPress: () => void;
}

export function PlaceRow({ place, locationText, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Row
      title={place.name}
      isEmphasized={isLandmark(place)}
      accessibilityHint={isLandmark(place) ? t('map.topSight') : undefined}
      details={[place.localName, formatPlaceSummary(t, place, locationText)]}
      leading={<SightIcon place={place} />}
      onPress={onPress}
    />
  );
}
