import type { Language, Turn } from '@tour-guide/contracts';
import { upperFirst } from 'es-toolkit/string/upperFirst';
import type { i18n } from 'i18next';

/** The templates put no article, case ending or variable particle next to a name, whose gender is unknown. */
export function formatTurn(i18n: i18n, turn: Turn, language: Language): string {
  const { turnDirection, sightName: sight, streetName: street } = turn;
  const options = { lng: language, turn: i18n.t(`turns.${turnDirection}`, { lng: language }) };
  if (sight !== null && street !== null) return i18n.t('turns.withBoth', { ...options, sight, street });
  if (sight !== null) return i18n.t('turns.withSight', { ...options, sight });
  if (street !== null) return upperFirst(i18n.t('turns.withStreet', { ...options, street }));
  return upperFirst(i18n.t('turns.plain', options));
}
