import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useAnimatedNumber } from '../../hooks/motion';
import { useTapGuard } from '../../hooks/tapGuard';
import { useAppTheme } from '../../hooks/theme';
import { space } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  text: string;
  /** Rendered under `text`. */
  children?: ReactNode;
  checked: boolean;
  /** Draws the tick in grey, for one that belongs to a day that has passed. */
  isMuted?: boolean;
  onChange: (checked: boolean) => void;
  /** Controls beside the checkbox, such as a menu. */
  trailing: ReactNode;
}

export function CheckRow({
  text,
  children,
  checked,
  isMuted,
  onChange,
  trailing,
}: Props): ReactNode {
  const blockTaps = useTapGuard();
  const { colors } = useAppTheme();
  const scale = useAnimatedNumber(Number(checked)).interpolate({
    inputRange: [0, 0.6, 1],
    outputRange: [1, 1.25, 1],
  });

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={checked}
        onPress={() => {
          blockTaps();
          onChange(!checked);
        }}
        style={styles.checkbox}
      >
        <Animated.View style={{ transform: [{ scale }] }}>
          <Icon
            name={checked ? 'check-circle' : 'circle-outline'}
            color={checked && !isMuted ? colors.primary : undefined}
          />
        </Animated.View>
        <View style={styles.texts}>
          <Text variant="body">{text}</Text>
          {children}
        </View>
      </Touchable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  checkbox: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    paddingVertical: space.sm,
  },
  texts: { flex: 1 },
});
