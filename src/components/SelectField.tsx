import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../hooks/theme';
import { spoken } from '../i18n/phrases';
import { radius, space } from '../theme/tokens';
import { AppDialog } from './AppDialog';
import { Choices } from './Choices';
import { FieldLabel } from './FieldLabel';
import { Icon } from './Icon';
import type { ValueSheetProps } from './OptionsSheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> extends ValueSheetProps<Value> {
  invalid?: boolean;
}

/** Looks like a text field, and opens `options` as a grid, so their labels must be short. */
export function SelectField<Value extends string | number>(props: Props<Value>): ReactNode {
  const { label, options, value, labelOf, onChange, invalid } = props;
  const { colors } = useAppTheme();
  const [open, setOpen] = useState(false);
  const chosen = value === null ? null : labelOf(value);
  const outline = {
    borderColor: invalid ? colors.error : colors.outline,
    borderWidth: invalid ? 2 : 1,
  };
  const selectOption = (option: Value): void => {
    setOpen(false);
    onChange(option);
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
      {open && (
        <AppDialog title={label} placement="bottom" onClose={() => setOpen(false)}>
          <View style={styles.options}>
            <Choices
              look="grid"
              label={label}
              options={options}
              value={value ?? undefined}
              labelOf={labelOf}
              onChange={selectOption}
            />
          </View>
        </AppDialog>
      )}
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
  options: { padding: space.screen, paddingTop: space.xs },
  value: { flexGrow: 1, flexShrink: 1 },
});
