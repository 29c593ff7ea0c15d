import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { joinForSpeech } from '../../i18n/phrases';
import { Chip, type ChipProps } from './Chip';
import { ValueSheet, type ValueSheetProps } from './OptionsSheet';

type Props<Value> = ValueSheetProps<Value> & { value: Value } & Pick<ChipProps, 'tone' | 'style'>;

/** A chip that shows a value, and opens the others in a sheet. */
export function SelectChip<Value>({ tone, style, ...sheet }: Props<Value>): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const valueLabel = sheet.getLabel(sheet.value);
  return (
    <>
      <Chip
        label={valueLabel}
        aria-label={joinForSpeech(sheet.label, valueLabel)}
        aria-expanded={isOpen}
        trailingIcon="menu-down"
        maxLines={1}
        tone={tone}
        style={[styles.chip, style]}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ValueSheet {...sheet} onClose={() => setOpen(false)} />}
    </>
  );
}

// It truncates instead of wrapping, since the sheet shows the value in full.
const styles = StyleSheet.create({ chip: { flexShrink: 1 } });
