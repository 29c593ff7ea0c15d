import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppTheme } from '../../hooks/theme';
import { Chip, ChipGroup } from './Chip';

const MIN_CELL_WIDTH = 100;

interface Props<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Value[];
  value: Value | null;
  getLabel: (option: Value) => string;
  getSpokenLabel?: (option: Value) => string;
  onChange: (option: Value) => void;
  /** Puts the chips in up to three equal columns. */
  isGrid?: boolean;
}

/** A radio group of chips. */
export function Choices<Value extends string | number>(props: Props<Value>): ReactNode {
  const { label, options, value, getLabel, getSpokenLabel, onChange, isGrid } = props;
  const { fontScale } = useAppTheme();
  return (
    <ChipGroup role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option}
          role="radio"
          aria-checked={option === value}
          aria-label={getSpokenLabel?.(option)}
          selected={option === value}
          label={getLabel(option)}
          onPress={() => onChange(option)}
          style={isGrid && [styles.cell, { minWidth: MIN_CELL_WIDTH * fontScale }]}
        />
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, flexBasis: '30%' } });
