import type { TourStore } from '../tours/TourStore';
import type { DetailsLoader } from './DetailsLoader';

/** Saves the tour's photo, if its sight has one that is not saved yet. Never rejects. */
export async function downloadPhoto(
  tourId: string,
  { detailsLoader, tourStore }: { detailsLoader: DetailsLoader; tourStore: TourStore },
): Promise<void> {
  const tour = tourStore.getTour(tourId);
  if (!tour?.photoCredit || tour.photoFileName !== null) return;
  const image = await detailsLoader.loadPhoto(tour.sight.id);
  if (image) await tourStore.savePhoto(tourId, image);
}
