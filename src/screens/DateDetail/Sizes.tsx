import type { ReactNode } from 'react';
import { IconLine } from '../../components/IconLine';
import { oneLine } from '../../domain/text';
import { useChildren } from '../../hooks/records';
import { dotted } from '../../i18n/phrases';

export function Sizes({ notebookId }: { notebookId: string }): ReactNode {
  const sizes = useChildren('notes', notebookId)
    .filter((note) => note.category === 'sizes')
    .map(({ title, value, certainty }) =>
      oneLine(`${title} ${value}${certainty === 'ask_again' ? ' (?)' : ''}`),
    );
  return sizes.length > 0 && <IconLine icon="ruler">{dotted(...sizes)}</IconLine>;
}
