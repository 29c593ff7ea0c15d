import type { ReactNode } from 'react';
import { Panel } from '../../components/controls/Panel';
import { Row } from '../../components/controls/Row';
import { listUnsortedNotes } from '../../domain/notes';
import type { Notebook } from '../../domain/records';
import { useDeferredNotes } from '../../hooks/records';
import { useActions } from '../../hooks/runtime';
import { useAppTheme } from '../../hooks/theme';
import { useTranslator } from '../../hooks/translator';

export function SortPrompt({ notebook }: { notebook: Notebook }): ReactNode {
  const { t } = useTranslator();
  const tone = useAppTheme().tones.soon;
  const { startSorting } = useActions();
  const unsorted = listUnsortedNotes(useDeferredNotes(notebook.id), notebook.name);
  if (unsorted.length === 0) return null;

  return (
    <Panel tone={tone}>
      <Row
        bold
        chevron
        icon="help-circle-outline"
        color={tone.ink}
        title={t('sorting.start', { count: unsorted.length })}
        subtitle={t('sorting.startHint')}
        onPress={() => startSorting(unsorted.map(({ id }) => id))}
      />
    </Panel>
  );
}
