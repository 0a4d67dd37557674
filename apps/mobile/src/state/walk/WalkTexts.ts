import type { Language, Turn } from '@tour-guide/contracts';
import type { CompassDirection, Course } from '../../domain/walk/course';
import type { Side } from '../../domain/walk/side';
import type { TrackingOptions } from '../../services/LocationService';

export type WalkEvent = 'wrongWay' | 'backAtStart' | 'areaStart' | 'areaEdge';

/** The translated texts of a running walk. The `format` functions return complete sentences for speech. */
export interface WalkTexts {
  /** In the app's language. Its title is also on the lock screen during an announcement. */
  getNotification: () => TrackingOptions['notification'];
  /** `course` is null while the user's position is unknown. */
  formatNextStop: (language: Language, sightName: string, course: Course | null) => string;
  formatNextStopOnRoute: (language: Language, sightName: string, distanceMeters: number) => string;
  /** For an arrival at a stop whose tour is not downloaded. */
  formatMissingTour: (language: Language, sightName: string) => string;
  /** `courseToStart` is null for a one-way walk, and while the user's position is unknown. */
  formatWalkEnd: (language: Language, courseToStart: Course | null) => string;
  formatTurn: (language: Language, turn: Turn) => string;
  formatSightSide: (language: Language, sightName: string, side: Side) => string;
  formatRouteDirection: (language: Language, direction: CompassDirection) => string;
  formatRouteSide: (language: Language, side: Side) => string;
  formatOffRoute: (language: Language, courseToRoute: Course, side: Side) => string;
  formatEvent: (language: Language, event: WalkEvent) => string;
}
