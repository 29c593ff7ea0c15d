import type { ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type AccessibilityProps,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import type { Tone } from '../../domain/colors';
import { useAppTheme } from '../../hooks/theme';
import { radius, space, TOUCH_TARGET } from '../../theme/tokens';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChipProps extends Action, AccessibilityProps {
  selected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  tone?: Tone;
  maxLines?: number;
  style?: StyleProp<ViewStyle>;
}

/** A pill inside a 44-point target. Paper's Chip is smaller, and clips large text. */
export function Chip(props: ChipProps): ReactNode {
  const { label, selected, icon, trailingIcon, tone, maxLines = 2, style, ...touchable } = props;
  const { colors } = useAppTheme();
  const unselectedTone = tone ?? { ink: colors.onSurface, tint: colors.surfaceVariant };
  const { ink, tint } = selected ? { ink: colors.onPrimary, tint: colors.primary } : unselectedTone;
  const leadingIcon = selected ? 'check' : icon;

  return (
    <Touchable {...touchable} style={[styles.target, style]}>
      <View style={[styles.pill, { backgroundColor: tint }]}>
        {leadingIcon && <Icon name={leadingIcon} size={18} color={ink} />}
        <Text color={ink} numberOfLines={maxLines} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={18} color={ink} />}
      </View>
    </Touchable>
  );
}

export function ChipGroup(props: ViewProps): ReactNode {
  return <View {...props} style={styles.group} />;
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: space.xs, borderRadius: radius.sheet },
  pill: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET - 2 * space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.sheet,
  },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
