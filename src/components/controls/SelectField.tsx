import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinForSpeech } from '../../i18n/phrases';
import { radius, space, TOUCH_TARGET } from '../../theme/tokens';
import { AppDialog, DialogContent } from './AppDialog';
import { Choices } from './Choices';
import { Icon } from './Icon';
import type { ValueSheetProps } from './OptionsSheet';
import { Text } from './Text';
import { FieldFrame } from './TextField';
import { Touchable } from './Touchable';

interface Props<Value> extends ValueSheetProps<Value> {
  invalid?: boolean;
}

/** Looks like a text field, and opens `options` as a grid, so their labels must be short. */
export function SelectField<Value extends string | number>({
  invalid,
  ...choices
}: Props<Value>): ReactNode {
  const { label, value, getLabel, onChange } = choices;
  const [isOpen, setOpen] = useState(false);
  const valueLabel = value === null ? null : getLabel(value);
  const selectOption = (option: Value): void => {
    setOpen(false);
    onChange(option);
  };

  return (
    <>
      <Touchable
        aria-label={joinForSpeech(label, valueLabel)}
        aria-expanded={isOpen}
        onPress={() => setOpen(true)}
        style={styles.field}
      >
        <FieldFrame label={label} invalid={invalid}>
          <View style={styles.valueRow}>
            <Text variant="body" style={styles.value}>
              {valueLabel}
            </Text>
            <Icon name="menu-down" />
          </View>
        </FieldFrame>
      </Touchable>
      {isOpen && (
        <AppDialog title={label} placement="bottom" onClose={() => setOpen(false)}>
          <DialogContent>
            <Choices {...choices} isGrid onChange={selectOption} />
          </DialogContent>
        </AppDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { borderRadius: radius.field },
  valueRow: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  value: { flex: 1 },
});
