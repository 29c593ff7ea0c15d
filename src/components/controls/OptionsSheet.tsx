import { useState, type ReactNode } from 'react';
import { useAppTheme } from '../../hooks/theme';
import { AppDialog } from './AppDialog';
import { IconButton, type Action, type IconButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

export interface Option extends Action {
  hint?: string;
  icon?: IconName;
  /** Given only where the options are values to choose from. */
  selected?: boolean;
  destructive?: boolean;
}

interface SheetProps {
  title: string;
  options: readonly Option[];
}

/** A menu or a list of values, within a thumb's reach. */
export function OptionsSheet({
  title,
  options,
  onClose,
}: SheetProps & { onClose: () => void }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <AppDialog title={title} placement="bottom" onClose={onClose}>
      {options.map(({ label, hint, icon, selected, destructive, onPress }, index) => (
        <Row
          key={index}
          title={label}
          subtitle={hint}
          icon={icon}
          color={destructive ? colors.error : undefined}
          role={selected === undefined ? 'button' : 'radio'}
          aria-checked={selected}
          trailing={selected && <Icon name="check" color={colors.primary} />}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </AppDialog>
  );
}

export interface ValueSheetProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value | null;
  getLabel: (option: Value) => string;
  onChange: (option: Value) => void;
}

export function ValueSheet<Value>(
  props: ValueSheetProps<Value> & { onClose: () => void },
): ReactNode {
  const options = props.options.map((option) => ({
    label: props.getLabel(option),
    selected: option === props.value,
    onPress: () => props.onChange(option),
  }));
  return <OptionsSheet title={props.label} options={options} onClose={props.onClose} />;
}

export function MenuButton({
  title,
  options,
  ...button
}: SheetProps & Omit<IconButtonProps, 'onPress'>): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton {...button} onPress={() => setOpen(true)} />
      {open && <OptionsSheet title={title} options={options} onClose={() => setOpen(false)} />}
    </>
  );
}
