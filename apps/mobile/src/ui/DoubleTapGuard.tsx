import { type ReactElement, useEffect, useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { DOUBLE_TAP_INTERVAL_MS } from './acceptTap';

/**
 * A view that ignores touches just after it appears. It is for a text field, which the system focuses without
 * asking `acceptTap`.
 */
export function DoubleTapGuard({ style, ...viewProps }: ViewProps): ReactElement {
  const [pointerEvents, setPointerEvents] = useState<'none' | 'auto'>('none');
  useEffect(() => {
    const timer = setTimeout(() => setPointerEvents('auto'), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);
  return <View style={[style, { pointerEvents }]} {...viewProps} />;
}
