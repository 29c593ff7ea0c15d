import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../hooks/theme';
import { spoken } from '../i18n/phrases';
import { radius, space } from '../theme/tokens';
import { Icon } from './Icon';
import { ValueSheet, type ValueSheetProps } from './OptionsSheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> extends ValueSheetProps<Value> {
  invalid?: boolean;
}

/** Looks like a text field, and opens a list. */
export function SelectField<Value>({ invalid, ...sheet }: Props<Value>): ReactNode {
  const { label, value, labelOf } = sheet;
  const { colors } = useAppTheme();
  const [open, setOpen] = useState(false);
  const chosen = value === null ? null : labelOf(value);
  const errorColor = invalid ? colors.error : undefined;
  const outline = { borderColor: errorColor ?? colors.outline, borderWidth: invalid ? 2 : 1 };

  return (
    <View style={styles.field}>
      <Touchable
        aria-label={spoken(label, chosen)}
        aria-expanded={open}
        onPress={() => setOpen(true)}
        style={[styles.box, outline, { backgroundColor: colors.surface }]}
      >
        <Text
          variant="bodyLarge"
          muted={!chosen}
          color={chosen ? undefined : errorColor}
          style={styles.value}
        >
          {chosen ?? label}
        </Text>
        <Icon name="menu-down" />
      </Touchable>
      {chosen !== null && (
        <View aria-hidden style={styles.labelAnchor}>
          <View style={styles.label}>
            <View style={[styles.notch, { backgroundColor: colors.background }]} />
            <Text variant="bodySmall" muted>
              {label}
            </Text>
          </View>
        </View>
      )}
      {open && <ValueSheet {...sheet} onClose={() => setOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // Paper leaves the same room above a text field for its label.
  field: { marginTop: 6 },
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.screen,
    paddingRight: space.xs,
    borderRadius: radius.sm,
  },
  value: { flexGrow: 1, flexShrink: 1 },
  labelAnchor: {
    position: 'absolute',
    top: -30,
    height: 60,
    left: space.md,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  label: { paddingHorizontal: space.xs, justifyContent: 'center' },
  notch: { position: 'absolute', left: 0, right: 0, height: 4 },
});
