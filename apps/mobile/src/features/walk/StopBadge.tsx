import type { ReactElement } from 'react';
import type { WalkStop } from '../../domain/walk/walk';
import { AppText } from '../../ui/AppText';
import { Disc } from '../../ui/Disc';

interface Props {
  stopNumber: number;
  status: WalkStop['status'];
  size?: number;
}

export function StopBadge({ stopNumber, status, size = 32 }: Props): ReactElement {
  const isPending = status === 'pending';
  return (
    <Disc size={size} color={isPending ? 'accent' : 'fill'} borderColor="surface">
      <AppText variant="label" color={isPending ? 'onAccent' : 'secondaryText'} allowFontScaling={false}>
        {stopNumber}
      </AppText>
    </Disc>
  );
}
