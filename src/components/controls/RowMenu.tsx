import type { ReactNode } from 'react';
import { useTranslator } from '../../hooks/translator';
import { MenuButton, type Option } from './OptionsSheet';

interface Props {
  text: string;
  options: readonly Option[];
  onDelete: () => void;
}

/** The ⋮ button of a row. Delete comes last. */
export function RowMenu({ text, options, onDelete }: Props): ReactNode {
  const { t } = useTranslator();
  const remove: Option = {
    label: t('common.delete'),
    icon: 'trash-can-outline',
    destructive: true,
    onPress: onDelete,
  };
  return (
    <MenuButton
      icon="dots-vertical"
      label={t('common.optionsFor', { text })}
      title={text}
      options={[...options, remove]}
    />
  );
}
