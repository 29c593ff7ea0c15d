import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TapGuardContext } from '../../hooks/tapGuard';

const DOUBLE_TAP_MS = 300;

/** Without it, a second tap would reach whichever control the first one put under the finger. */
export function TapGuard({ children }: { children: ReactNode }): ReactNode {
  const [isBlocking, setBlocking] = useState(false);
  const [blockTaps] = useState(() => () => setBlocking(true));

  useEffect(() => {
    if (!isBlocking) return;
    const timer = setTimeout(() => setBlocking(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isBlocking]);

  return (
    <TapGuardContext value={blockTaps}>
      {children}
      {isBlocking && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </TapGuardContext>
  );
}
