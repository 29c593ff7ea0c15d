import { useEffect, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Divider, Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '../hooks/runtime';
import { useAppTheme } from '../hooks/theme';
import { radius, space } from '../theme/tokens';
import { Button, type Action } from './Button';
import { useCoverScreen } from './DialogHost';
import { Text } from './Text';

const MAX_WIDTH = 440;
/** The share of the safe area's height that a dialog may cover. */
const MAX_HEIGHT_RATIO = 0.9;

interface Props {
  title: string;
  message?: string;
  children?: ReactNode;
  /** `top` keeps a text field clear of the keyboard. `bottom` renders a bottom sheet. */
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
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  useCoverScreen();
  useEffect(() => {
    if (placement !== 'top') Keyboard.dismiss();
  }, [placement]);

  const isSheet = placement === 'bottom';
  const sideMargin = isSheet ? 0 : space.screen;
  // On iOS, Paper's Surface applies flexShrink to an outer view and maxWidth to an inner one, so
  // neither constrains the dialog. Both limits are therefore computed in points.
  const width = Math.min(windowSize.width - 2 * sideMargin, MAX_WIDTH);
  const maxHeight = (windowSize.height - insets.top - insets.bottom) * MAX_HEIGHT_RATIO;

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.close')}
        style={[styles.frame, styles[placement]]}
        contentContainerStyle={[
          styles.card,
          { width, backgroundColor: colors.surface },
          isSheet && [styles.sheet, { paddingBottom: insets.bottom }],
        ]}
      >
        <View role="dialog" aria-label={title} style={[styles.dialog, { maxHeight }]}>
          <ScrollView tabIndex={0} persistentScrollbar keyboardShouldPersistTaps="handled">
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
          {isSheet && <Divider bold />}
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
  // Paper's Modal sets marginBottom to the bottom inset. The sheet pads for that inset itself.
  bottom: { justifyContent: 'flex-end', padding: 0, marginBottom: 0 },
  card: { maxWidth: '100%', flexShrink: 1, borderRadius: radius.lg },
  sheet: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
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
