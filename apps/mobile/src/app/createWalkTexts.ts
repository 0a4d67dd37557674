import { isPronounceable } from '@tour-guide/bundled-sights';
import type { Language, Turn } from '@tour-guide/contracts';
import { upperFirst } from 'es-toolkit/string/upperFirst';
import type { i18n } from 'i18next';
import type { CompassDirection, Course } from '../domain/walk/course';
import type { Side } from '../domain/walk/side';
import { formatSpokenDistance } from '../i18n/formatDistance';
import { formatTurn } from '../i18n/formatTurn';
import type { SettingsStore } from '../state/SettingsStore';
import type { WalkTexts } from '../state/walk/WalkTexts';

/** A voice skips or garbles a script that is foreign to it. The screen keeps such a name, which matches the signs. */
function omitUnpronounceableNames(turn: Turn, language: Language): Turn {
  const [sightName, streetName] = [turn.sightName, turn.streetName].map((name) =>
    name !== null && isPronounceable(name, language) ? name : null,
  );
  return { ...turn, sightName, streetName };
}

export function createWalkTexts(i18n: i18n, settingsStore: SettingsStore): WalkTexts {
  function formatDistance(language: Language, distanceMeters: number): string {
    const { unitSystem } = settingsStore.getSettings();
    return formatSpokenDistance(i18n, distanceMeters, { language, unitSystem });
  }

  function formatDirection(language: Language, direction: CompassDirection): string {
    return i18n.t(`directions.${direction}`, { lng: language });
  }

  function formatCourse(language: Language, course: Course): { distance: string; direction: string } {
    return {
      distance: formatDistance(language, course.distanceMeters),
      direction: formatDirection(language, course.direction),
    };
  }

  function formatSide(language: Language, side: Side): string {
    return i18n.t(`sides.${side}`, { lng: language });
  }

  return {
    getNotification: () => ({ title: i18n.t('walk.inProgress'), body: i18n.t('walk.notification') }),
    formatNextStop: (language, name, course) =>
      course
        ? i18n.t('spoken.nextStopWithCourse', { lng: language, name, ...formatCourse(language, course) })
        : i18n.t('spoken.nextStop', { lng: language, name }),
    formatNextStopOnRoute: (language, name, distanceMeters) =>
      i18n.t('spoken.nextStopOnRoute', {
        lng: language,
        name,
        distance: formatDistance(language, distanceMeters),
      }),
    formatMissingTour: (language, name) => i18n.t('spoken.missingTour', { lng: language, name }),
    formatWalkEnd: (language, courseToStart) =>
      courseToStart
        ? i18n.t('spoken.walkEndWithCourse', { lng: language, ...formatCourse(language, courseToStart) })
        : i18n.t('spoken.walkEnd', { lng: language }),
    formatTurn: (language, turn) => formatTurn(i18n, omitUnpronounceableNames(turn, language), language),
    formatRouteDirection: (language, direction) =>
      i18n.t('spoken.routeDirection', { lng: language, direction: formatDirection(language, direction) }),
    formatRouteSide: (language, side) =>
      i18n.t('spoken.routeSide', { lng: language, side: formatSide(language, side) }),
    formatSightSide: (language, name, side) =>
      upperFirst(i18n.t('spoken.sightSide', { lng: language, name, side: formatSide(language, side) })),
    formatOffRoute: (language, course, side) =>
      i18n.t('spoken.offRoute', {
        lng: language,
        ...formatCourse(language, course),
        side: formatSide(language, side),
      }),
    formatEvent: (language, event) => i18n.t(`spoken.${event}`, { lng: language }),
  };
}
