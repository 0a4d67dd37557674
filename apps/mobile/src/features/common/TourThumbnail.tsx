import type { Category } from '@tour-guide/contracts';
import type { ReactElement } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { Tour } from '../../domain/tour';
import { CATEGORY_ICONS } from '../../ui/categoryIcons';
import { Thumbnail } from '../../ui/Thumbnail';

interface Props {
  /** Undefined for a stop that is not downloaded. */
  tour: Tour | undefined;
  category: Category;
}

/** Shows the photo that the tour has saved, and sends no request. */
export function TourThumbnail({ tour, category }: Props): ReactElement {
  const { photoFileService } = useRuntime();
  const uri = tour?.photoFileName ? photoFileService.getPhotoUri(tour.photoFileName) : undefined;
  return <Thumbnail uri={uri} placeholderIcon={CATEGORY_ICONS[category]} />;
}
