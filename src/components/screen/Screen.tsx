import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { FAB } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppState, useWords } from '../../hooks/runtime';
import { useAppTheme } from '../../hooks/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { contentColumn, space } from '../../theme/tokens';
import type { Action } from '../Button';
import { Icon } from '../Icon';
import { IconLine } from '../IconLine';
import { Header, type HeaderProps } from './Header';
import { MessageBar } from './MessageBar';

interface Props extends HeaderProps {
  children: ReactNode;
  /** The floating button. */
  add?: Action;
  /** Stays above the keyboard. */
  footer?: ReactNode;
}

function SaveError(): ReactNode {
  const { t } = useWords();
  const { ink, tint } = useAppTheme().tones.error;
  const saveFailed = useAppState((state) => state.saveFailed);
  useAnnouncement(saveFailed && t('storage.saveFailed'));
  if (!saveFailed) return null;
  return (
    <View role="alert" aria-live="assertive" style={{ backgroundColor: tint }}>
      <View style={styles.strip}>
        <IconLine icon="alert-circle-outline" color={ink}>
          {t('storage.saveFailed')}
        </IconLine>
      </View>
    </View>
  );
}

export function Screen({ children, add, footer, ...header }: Props): ReactNode {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const bottom = header.isTab ? 0 : insets.bottom;
  const footerLook = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };

  return (
    // Edge to edge, Android no longer resizes for the keyboard, so both platforms pad.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.fill}>
      <Header {...header} />
      <SaveError />
      <View style={[styles.fill, { marginLeft: insets.left, marginRight: insets.right }]}>
        {children}
        <View style={styles.floating}>
          {add && (
            <FAB
              {...add}
              icon={() => <Icon name="plus" color={colors.onPrimary} />}
              animated={false}
              color={colors.onPrimary}
              style={[styles.add, { backgroundColor: colors.primary }]}
            />
          )}
          <MessageBar />
        </View>
      </View>
      <View style={[{ paddingBottom: bottom }, footer ? [styles.footer, footerLook] : null]}>
        {footer ? <View style={styles.strip}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  floating: {
    ...contentColumn,
    position: 'absolute',
    bottom: 0,
    gap: space.md,
    padding: space.screen,
    pointerEvents: 'box-none',
  },
  add: { alignSelf: 'flex-end' },
  footer: { borderTopWidth: 1 },
  strip: { ...contentColumn, paddingHorizontal: space.screen, paddingVertical: space.md },
  // The end of a list scrolls clear of the floating button and of messages.
  list: { ...contentColumn, flexGrow: 1, padding: space.screen, paddingBottom: 88 },
  blocks: { gap: space.md },
});

/** For a screen's scroll view of separate blocks. */
export const blocksBody = {
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: [styles.list, styles.blocks],
} satisfies ScrollViewProps;

/** For a screen's virtualised list, which keeps one screenful ready above and one below. */
export const listBody = {
  contentContainerStyle: styles.list,
  windowSize: 3,
  maxToRenderPerBatch: 4,
};
