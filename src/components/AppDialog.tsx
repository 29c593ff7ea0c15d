import { useEffect, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useWords } from '../hooks/runtime';
import { useAppTheme } from '../hooks/theme';
import { radius, space } from '../theme/tokens';
import { Button, type Action } from './Button';
import { useCoverScreen } from './DialogHost';
import { Text } from './Text';

interface Props {
  title: string;
  message?: string;
  children?: ReactNode;
  /** `top` keeps a dialog with a text field clear of the keyboard. */
  placement?: 'center' | 'top' | 'bottom';
  onClose: () => void;
  /** "Cancel" unless given. */
  closeLabel?: string;
  confirm?: Action & { destructive?: boolean };
}

/** Open for as long as it is mounted. */
export function AppDialog(props: Props): ReactNode {
  const { title, message, children, placement = 'center', onClose, closeLabel, confirm } = props;
  const { t } = useWords();
  const { colors } = useAppTheme();
  useCoverScreen();
  useEffect(() => {
    if (placement !== 'top') Keyboard.dismiss();
  }, [placement]);

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.close')}
        style={[styles.frame, styles[placement]]}
        contentContainerStyle={[styles.card, { backgroundColor: colors.surface }]}
      >
        <View role="dialog" aria-label={title} style={styles.dialog}>
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
            <View style={styles.texts}>
              <Text variant="titleMedium" role="heading" aria-level={2}>
                {title}
              </Text>
              {message !== undefined && (
                <Text variant="bodyLarge" muted>
                  {message}
                </Text>
              )}
            </View>
            {children}
          </ScrollView>
          <View style={styles.buttons}>
            <Button label={closeLabel ?? t('common.cancel')} onPress={onClose} />
            {confirm && (
              <Button filled {...confirm} color={confirm.destructive ? colors.error : undefined} />
            )}
          </View>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  frame: { padding: space.screen, alignItems: 'center' },
  center: { justifyContent: 'center' },
  top: { justifyContent: 'flex-start' },
  bottom: { justifyContent: 'flex-end' },
  card: { width: '100%', maxWidth: 440, flexShrink: 1, borderRadius: radius.lg },
  dialog: { flexShrink: 1, padding: space.xs },
  texts: { gap: space.sm, padding: space.screen, paddingBottom: space.sm },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
    padding: space.md,
  },
});
