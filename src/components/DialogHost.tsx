import { createContext, use, useEffect, useReducer, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const CountDialogsContext = createContext<(change: number) => void>(() => undefined);

/** TalkBack, unlike VoiceOver, reads what lies behind a dialog unless that is hidden from it. */
export function DialogHost({ children }: { children: ReactNode }): ReactNode {
  const [open, count] = useReducer((total: number, change: number) => total + change, 0);
  return (
    <View
      collapsable={false}
      importantForAccessibility={open > 0 ? 'no-hide-descendants' : 'auto'}
      style={styles.host}
    >
      <CountDialogsContext value={count}>{children}</CountDialogsContext>
    </View>
  );
}

export function useCoverScreen(): void {
  const count = use(CountDialogsContext);
  useEffect(() => {
    count(1);
    return () => count(-1);
  }, [count]);
}

const styles = StyleSheet.create({ host: { flex: 1 } });
