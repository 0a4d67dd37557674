import { Converter } from 'opencc-js/t2cn';
import type { Entity } from './Entity';

const TRAILING_PARENTHESES = /(?<=\S)\s*[(（][^()（）]*[)）]$/;
/** Spares "iMill", and Georgian, which has uppercase letters but does not start names with them. */
const LOWERCASE_INITIAL = /^(?=\p{Script=Latin})\p{Ll}(?!\p{Lu})/u;

export const convertToSimplified = Converter({ from: 't', to: 'cn' });

/** Returns the label in exactly this language, or null. Chinese labels are in Simplified characters. */
export function findLabel({ labels }: Pick<Entity, 'labels'>, language: string): string | null {
  if (language !== 'zh') return labels[language] ?? null;
  const label = labels['zh-cn'] ?? labels['zh-hans'] ?? labels.zh;
  return label === undefined ? null : convertToSimplified(label);
}

/** Returns the label in this language, or else the most widely readable one. */
export function findReadableLabel(entity: Entity | null | undefined, language: string): string | null {
  if (!entity) return null;
  const { labels } = entity;
  return findLabel(entity, language) ?? labels.mul ?? labels.en ?? Object.values(labels).at(0) ?? null;
}

/** Titles end in a qualifier, as in "Place Royale (Québec)", and labels such as "tour Eiffel" are lowercase. */
export function formatName(text: string): string {
  return text.replace(TRAILING_PARENTHESES, '').replace(LOWERCASE_INITIAL, (letter) => letter.toUpperCase());
}
