import type { Place } from '@tour-guide/contracts';
import type { Coordinates } from '@tour-guide/geo';
import type { ReactElement } from 'react';
import { MapHeader } from './MapHeader';
import { SearchResults } from './SearchResults';
import { useSearchField } from './useSearchField';

interface Props {
  isOpen: boolean;
  locationBias?: Coordinates;
  onOpen: () => void;
  onClose: () => void;
  onSelect: (place: Place) => void;
}

/** Holds the search text, so that a keystroke does not render the map again. */
export function PlaceSearch({ isOpen, locationBias, onOpen, onClose, onSelect }: Props): ReactElement {
  const searchField = useSearchField(isOpen);
  return (
    <>
      <MapHeader searchField={searchField} isSearchOpen={isOpen} onFocus={onOpen} onCancel={onClose} />
      {isOpen && <SearchResults searchField={searchField} locationBias={locationBias} onSelect={onSelect} />}
    </>
  );
}
