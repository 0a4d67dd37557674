import { LANDMARK_PROMINENCE } from '@tour-guide/contracts';

const PROMINENCE_MARGIN = 0.25;

/** Beside `literalPlaces`, which match as typed, a correction must be a landmark or clearly more prominent. */
export function getMinCorrectionProminence(literalPlaces: { prominence: number }[]): number {
  const thresholds = literalPlaces.map(({ prominence }) => prominence + PROMINENCE_MARGIN);
  return Math.min(LANDMARK_PROMINENCE, Math.max(0, ...thresholds));
}
