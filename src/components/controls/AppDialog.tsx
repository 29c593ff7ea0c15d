import { useEffect, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '../../hooks/theme';
import { useTranslator } from '../../hooks/translator';
import { radius, space } from '../../theme/tokens';
import { Button, type Action } from './Button';
import { useDialogRegistration } from './DialogHost';
import { Text } from './Text';

const MAX_WIDTH = 440;
/** The share of the safe area's height that a dialog may cover. */
const MAX_HEIGHT_RATIO = 0.9;

interface Props {
  title: string;
  /** A small line above the title. */
  overline?: string;
  /** Rendered above everything else, so that its appearing moves no control of a sheet. */
  banner?: ReactNode;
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
  const { title, overline, banner, message, children } = props;
  const { placement = 'center', onClose, closeLabel, confirm } = props;
  const { t } = useTranslator();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  useDialogRegistration(onClose);
  useEffect(() => {
    if (placement !== 'top') Keyboard.dismiss();
  }, [placement]);

  const isSheet = placement === 'bottom';
  const sideMargin = isSheet ? 0 : space.gutter;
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
          <ScrollView focusable persistentScrollbar keyboardShouldPersistTaps="handled">
            <View style={styles.texts}>
              {banner}
              {overline !== undefined && <Text muted>{overline}</Text>}
              <Text variant="heading" role="heading" aria-level={2}>
                {title}
              </Text>
              {message !== undefined && (
                <Text variant="body" muted>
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

/** Aligns content other than rows with the dialog's title. */
export function DialogContent({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.content}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: { padding: space.gutter, alignItems: 'center' },
  center: { justifyContent: 'center' },
  top: { justifyContent: 'flex-start' },
  // Paper's Modal sets marginBottom to the bottom inset. The sheet pads for that inset itself.
  bottom: { justifyContent: 'flex-end', padding: 0, marginBottom: 0 },
  card: { maxWidth: '100%', flexShrink: 1, borderRadius: radius.sheet },
  sheet: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  dialog: { flexShrink: 1, padding: space.xs },
  texts: { gap: space.xs, padding: space.lg, paddingBottom: space.sm },
  content: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xs },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
    padding: space.md,
    paddingTop: space.sm,
  },
});
