import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useAppTheme } from '../../hooks/theme';
import { radius, space, TOUCH_TARGET } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  icon?: IconName;
  filled?: boolean;
  color?: string;
  style?: StyleProp<ViewStyle>;
}

/** Unlike Paper's Button, its label wraps, so large text is never cut off. */
export function Button({ label, onPress, icon, filled, color, style }: ButtonProps): ReactNode {
  const { colors } = useAppTheme();
  const accent = color ?? colors.primary;
  const ink = filled ? colors.onPrimary : accent;
  return (
    <Touchable
      onPress={onPress}
      style={[styles.button, filled && [styles.filled, { backgroundColor: accent }], style]}
    >
      {icon && <Icon name={icon} size={20} color={ink} />}
      <Text variant="label" color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export interface IconButtonProps extends Action {
  icon: IconName;
  color?: string;
}

export function IconButton({ label, onPress, icon, color }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.iconButton}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
  filled: { paddingHorizontal: space.gutter },
  label: { flexShrink: 1, textAlign: 'center' },
  iconButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
