import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Notebook } from '../../domain/records';
import { useNotebooks } from '../../hooks/records';
import { useNotebookTone } from '../../hooks/theme';
import { useTranslator } from '../../hooks/translator';
import { space } from '../../theme/tokens';
import { SelectChip } from '../controls/SelectChip';

interface Props {
  notebook: Notebook;
  onChange: (notebook: Notebook) => void;
}

export function PersonPicker({ notebook, onChange }: Props): ReactNode {
  const { t } = useTranslator();
  return (
    <SelectChip
      label={t('common.person')}
      options={useNotebooks()}
      value={notebook}
      getLabel={({ name }) => name}
      onChange={onChange}
      tone={useNotebookTone(notebook.color)}
      style={styles.chip}
    />
  );
}

const styles = StyleSheet.create({ chip: { maxWidth: '40%', marginRight: space.md } });
