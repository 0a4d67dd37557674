import type { Category } from '@tour-guide/contracts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORY_ICONS } from '../../ui/categoryIcons';
import { Chip } from '../../ui/Chip';
import { HorizontalList } from '../../ui/HorizontalList';
import type { NearbySights } from './useNearbySights';

/** In the order in which visitors look for them. */
const CHIP_CATEGORIES: Category[] = [
  'museum',
  'park',
  'landmark',
  'viewpoint',
  'worship',
  'castle',
  'monument',
  'artwork',
  'square',
  'market',
  'building',
  'theater',
  'bridge',
  'ruins',
  'nature',
  'plaque',
  'other',
];

interface Props {
  /** The sights of every category. */
  nearby: NearbySights;
  selectedCategory: Category | null;
  onSelect: (category: Category | null) => void;
}

export function CategoryChips({ nearby, selectedCategory, onSelect }: Props): ReactElement | null {
  const { t } = useTranslation();
  const categories = CHIP_CATEGORIES.filter(
    (category) =>
      nearby.mayHaveMore ||
      category === selectedCategory ||
      nearby.sights.some((sight) => sight.category === category),
  );
  if (categories.length < 2 && !selectedCategory) return null;

  return (
    <HorizontalList role="radiogroup" aria-label={t('map.categoryFilter')}>
      <Chip
        role="radio"
        label={t('map.allCategories')}
        isChecked={!selectedCategory}
        onPress={() => onSelect(null)}
      />
      {categories.map((category) => (
        <Chip
          key={category}
          role="radio"
          icon={CATEGORY_ICONS[category]}
          label={t(`categories.${category}`)}
          isChecked={category === selectedCategory}
          onPress={() => onSelect(category)}
        />
      ))}
    </HorizontalList>
  );
}
