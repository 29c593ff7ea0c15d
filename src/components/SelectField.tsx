import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../hooks/theme';
import { spoken } from '../i18n/phrases';
import { radius, space } from '../theme/tokens';
import { FieldLabel } from './FieldLabel';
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
  const outline = {
    borderColor: invalid ? colors.error : colors.outline,
    borderWidth: invalid ? 2 : 1,
  };

  return (
    <View>
      <FieldLabel label={label} invalid={invalid} />
      <Touchable
        aria-label={spoken(label, chosen)}
        aria-expanded={open}
        onPress={() => setOpen(true)}
        style={[styles.box, outline, { backgroundColor: colors.surface }]}
      >
        <Text variant="bodyLarge" style={styles.value}>
          {chosen}
        </Text>
        <Icon name="menu-down" />
      </Touchable>
      {open && <ValueSheet {...sheet} onClose={() => setOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.screen,
    paddingRight: space.xs,
    borderRadius: radius.sm,
  },
  value: { flexGrow: 1, flexShrink: 1 },
});
