import { Converter } from 'opencc-js/t2cn';
import type { Entity } from './Entity';

const convertToSimplified = Converter({ from: 't', to: 'cn' });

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
