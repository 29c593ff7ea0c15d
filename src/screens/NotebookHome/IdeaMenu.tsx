import { useState, type ReactNode } from 'react';
import { IconButton } from '../../components/controls/Button';
import { OptionsSheet, type Option } from '../../components/controls/OptionsSheet';
import { findGiftSubject } from '../../domain/giftSuggestions';
import { findById } from '../../domain/lists';
import type { Notebook, WeeklyIdea } from '../../domain/records';
import { useNotebookRecords } from '../../hooks/records';
import { useActions } from '../../hooks/runtime';
import { useAppTheme } from '../../hooks/theme';
import { useTranslator } from '../../hooks/translator';

interface Props {
  idea: WeeklyIdea;
  notebook: Notebook;
}

function IdeaOptions({ idea, notebook, onClose }: Props & { onClose: () => void }): ReactNode {
  const { t } = useTranslator();
  const { saveIdeaAsGift, stopUsingNote, setIdeaStatus } = useActions();
  const notes = useNotebookRecords('notes', notebook.id);
  const gifts = useNotebookRecords('gifts', notebook.id);
  const note = findById(notes, idea.sourceNoteId);
  const giftSubject = note && findGiftSubject(note, { notes, gifts, personName: notebook.name });

  const options: Option[] = [];
  if (note && giftSubject) {
    options.push({
      label: t('idea.saveAsGift'),
      icon: 'gift-outline',
      onPress: () => saveIdeaAsGift(notebook, note, giftSubject),
    });
  }
  if (note?.givesIdeas)
    options.push({
      label: t('idea.stopUsing'),
      icon: 'lightbulb-off-outline',
      onPress: () => stopUsingNote(note),
    });
  options.push(
    idea.done
      ? { label: t('idea.notDone'), icon: 'undo', onPress: () => setIdeaStatus(idea, 'open') }
      : {
          label: t('idea.skip'),
          icon: 'skip-next-outline',
          onPress: () => setIdeaStatus(idea, 'skipped'),
        },
  );
  return <OptionsSheet title={t('idea.heading')} options={options} onClose={onClose} />;
}

/** The options are built only when it opens, since they read the note. */
export function IdeaMenu(props: Props): ReactNode {
  const { t } = useTranslator();
  const { ink } = useAppTheme().tones.accent;
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        color={ink}
        label={t('idea.options')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <IdeaOptions {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
