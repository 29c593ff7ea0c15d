import { useIsFocused } from '@react-navigation/native';
import { createContext, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '../../hooks/theme';
import { contentColumn, FLOATING_SHADOW, radius, space } from '../../theme/tokens';
import { Button, type Action } from '../controls/Button';
import { DiscreetOffer } from '../reminders/DiscreetOffer';
import { Header, type HeaderProps } from './Header';
import { MessageBar } from './MessageBar';
import { SaveError } from './SaveError';

interface Props extends HeaderProps {
  children: ReactNode;
  /** The floating button. */
  add?: Action;
  /** Stays above the keyboard. */
  footer?: ReactNode;
}

/** The height of what is docked above the keyboard, which a focused field must also clear. */
export const FooterHeightContext = createContext(0);

/** Screens lower in the stack stay mounted, and must not repeat or announce a message. */
function WhenFocused({ children }: { children: ReactNode }): ReactNode {
  return useIsFocused() && children;
}

export function Screen({ children, add, footer, ...header }: Props): ReactNode {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottom = header.isTab ? 0 : insets.bottom;
  const keyboardOffset = { opened: bottom };

  return (
    <View
      style={[
        styles.fill,
        { paddingLeft: insets.left, paddingRight: insets.right, paddingBottom: bottom },
      ]}
    >
      <Header {...header} />
      <WhenFocused>
        <SaveError />
      </WhenFocused>
      <View style={styles.fill}>
        <FooterHeightContext value={footerHeight}>{children}</FooterHeightContext>
        <KeyboardStickyView
          offset={keyboardOffset}
          pointerEvents="box-none"
          style={styles.floating}
        >
          {add && (
            <View style={styles.addShadow}>
              <Button filled icon="plus" {...add} style={styles.add} />
            </View>
          )}
          <WhenFocused>
            <MessageBar />
          </WhenFocused>
        </KeyboardStickyView>
      </View>
      <KeyboardStickyView
        offset={keyboardOffset}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        style={{ backgroundColor: colors.background }}
      >
        {footer ? (
          <View style={styles.footer}>{footer}</View>
        ) : (
          <WhenFocused>
            <DiscreetOffer style={styles.footer} />
          </WhenFocused>
        )}
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  floating: {
    ...contentColumn,
    position: 'absolute',
    bottom: 0,
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingBottom: space.lg,
  },
  addShadow: { alignSelf: 'flex-end', borderRadius: radius.pill, boxShadow: FLOATING_SHADOW },
  add: { minHeight: 54 },
  footer: { ...contentColumn, paddingHorizontal: space.gutter, paddingVertical: space.block },
});
