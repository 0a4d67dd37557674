import type { Place } from '@tour-guide/contracts';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/Row';
import { RowGroup } from '../../../ui/RowGroup';
import { Section } from '../../../ui/Section';

interface Props {
  places: readonly Place[];
  isDisabled: boolean;
  onAdd: (place: Place) => void;
}

export function SuggestionList({ places, isDisabled, onAdd }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (places.length === 0) return null;
  return (
    <Section title={t('plan.suggestions')}>
      <RowGroup>
        {places.map((place) => (
          <Row
            key={place.id}
            title={place.name}
            details={[t(`categories.${place.category}`)]}
            actions={
              <IconButton
                icon={CirclePlus}
                label={t('plan.addStop', { name: place.name })}
                disabled={isDisabled}
                onPress={() => onAdd(place)}
              />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
