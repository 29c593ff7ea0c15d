import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useAppState, useWords } from '../../hooks/runtime';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radius, space } from '../../theme/tokens';
import { tapLightly } from '../haptics';

/** The store times each message, so one that is said on leaving a screen shows on the next. */
export function MessageBar(): ReactNode {
  const { t } = useWords();
  const message = useAppState((state) => state.messages.at(-1));
  const isFocused = useIsFocused();
  useAnnouncement(isFocused && message?.text);
  if (!message || !isFocused) return null;

  const undo = (): void => {
    tapLightly();
    message.undo?.();
  };
  return (
    <Snackbar
      visible
      duration={Infinity}
      onDismiss={() => undefined}
      action={message.undo && { label: t('common.undo'), onPress: undo, contentStyle: styles.undo }}
      wrapperStyle={styles.wrapper}
      style={styles.bar}
    >
      {message.text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { position: 'relative', paddingBottom: 0, paddingHorizontal: 0 },
  bar: { margin: 0, borderRadius: radius.sm },
  undo: { paddingVertical: space.xs },
});
