import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Sight } from '../../../domain/sight';
import { Button } from '../../../ui/Button';
import { PlaceRow } from '../PlaceRow';
import { useSightDistances } from '../useSightDistances';
import { Sheet, type SheetProps } from './Sheet';

interface Props extends SheetProps {
  sights: Sight[];
  onSelect: (sight: Sight) => void;
}

/** Lists sights that share a position, which no zoom would separate. */
export function ClusterSheet({ sights, sheetTop, onSelect, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatSightDistance } = useSightDistances();
  return (
    <Sheet
      sheetTop={sheetTop}
      onClose={onClose}
      footer={<Button variant="plain" label={t('common.close')} onPress={onClose} />}
    >
      {sights.map((sight) => (
        <PlaceRow
          key={sight.id}
          place={sight}
          locationText={formatSightDistance(sight)}
          onPress={() => onSelect(sight)}
        />
      ))}
    </Sheet>
  );
}
