import type { ReactElement } from 'react';
import type { WalkStop } from '../../domain/walk/walk';
import { CATEGORY_ICONS } from '../../ui/categoryIcons';
import { Disc } from '../../ui/Disc';
import { useColors } from '../../ui/theme';

export function AreaSightBadge({ stop: { sight, status } }: { stop: WalkStop }): ReactElement {
  const colors = useColors();
  const Icon = CATEGORY_ICONS[sight.category];
  const isPending = status === 'pending';
  return (
    <Disc size={24} color={isPending ? 'accent' : 'fill'} borderColor="surface">
      <Icon size={12} color={isPending ? colors.onAccent : colors.secondaryText} />
    </Disc>
  );
}
