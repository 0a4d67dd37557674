import type { Language } from '@tour-guide/contracts';
import type { i18n } from 'i18next';
import type { Course } from '../domain/walk/course';
import { formatSpokenDistance } from '../i18n/formatDistance';
import type { SettingsStore } from '../state/SettingsStore';
import type { WalkTexts } from '../state/walk/WalkTexts';

export function createWalkTexts(i18n: i18n, settingsStore: SettingsStore): WalkTexts {
  function formatCourse(language: Language, course: Course): { distance: string; direction: string } {
    const { unitSystem } = settingsStore.getSettings();
    return {
      distance: formatSpokenDistance(i18n, course.distanceMeters, { language, unitSystem }),
      direction: i18n.t(`directions.${course.direction}`, { lng: language }),
    };
  }

  return {
    getNotification: () => ({ title: i18n.t('walk.inProgress'), body: i18n.t('walk.notification') }),
    formatNextStop: (language, name, course) =>
      course
        ? i18n.t('spoken.nextStopWithCourse', { lng: language, name, ...formatCourse(language, course) })
        : i18n.t('spoken.nextStop', { lng: language, name }),
    formatMissingTour: (language, name) => i18n.t('spoken.missingTour', { lng: language, name }),
    formatWalkEnd: (language, courseToStart) =>
      courseToStart
        ? i18n.t('spoken.walkEndWithCourse', { lng: language, ...formatCourse(language, courseToStart) })
        : i18n.t('spoken.walkEnd', { lng: language }),
  };
}
