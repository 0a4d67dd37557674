import type { ReactElement } from 'react';
import type { WalkStop } from '../../domain/walk/walk';
import { AppText } from '../../ui/AppText';
import { Disc } from '../../ui/Disc';

interface Props {
  stopNumber: number;
  status: WalkStop['status'];
}

export function StopBadge({ stopNumber, status }: Props): ReactElement {
  const isPending = status === 'pending';
  return (
    <Disc size={32} color={isPending ? 'accent' : 'fill'} borderColor="surface">
      <AppText variant="label" color={isPending ? 'onAccent' : 'secondaryText'} allowFontScaling={false}>
        {stopNumber}
      </AppText>
    </Disc>
  );
}
