import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { TextInput, useWindowDimensions } from 'react-native';
import { ChipGroup } from '../../components/controls/Chip';
import { SelectChip } from '../../components/controls/SelectChip';
import { MeaningPicker } from '../../components/notes/MeaningPicker';
import { PersonPicker } from '../../components/people/PersonPicker';
import { EditorScreen } from '../../components/screen/EditorScreen';
import { withNotebook, type ParamsOf } from '../../components/screen/recordScreens';
import { CATEGORIES, type Category } from '../../domain/questions';
import { CERTAINTIES, type Notebook } from '../../domain/records';
import { isBlank } from '../../domain/text';
import { useRecord } from '../../hooks/records';
import { useActions } from '../../hooks/runtime';
import { useTranslator } from '../../hooks/translator';
import { useNoteEditor } from '../../hooks/useNoteEditor';
import { MeaningEffects } from './MeaningEffects';
import { NoteFields } from './NoteFields';
import { QuestionLink } from './QuestionLink';
import { TitleChips } from './TitleChips';

type Params = ParamsOf<'NoteEditor'>;

/** At a font scale of 1. In a narrower window the selects move from the footer into the form. */
const MIN_FOOTER_WIDTH = 340;

function NoteForm({
  notebook: initialNotebook,
  noteId,
  category,
}: Params & { notebook: Notebook }): ReactNode {
  const navigation = useNavigation();
  const { t } = useTranslator();
  const { deleteNote } = useActions();
  const note = useRecord('notes', noteId);
  const editor = useNoteEditor(initialNotebook, note ?? { category });
  const { draft, change, notebook, meaning } = editor;
  const detailsRef = useRef<TextInput>(null);
  const { width, fontScale } = useWindowDimensions();
  const fitsFooter = width >= MIN_FOOTER_WIDTH * fontScale;

  const chooseCategory = (chosen: Category): void => {
    const params = { notebookId: notebook.id };
    if (chosen !== 'dates') change({ category: chosen });
    // A draft with text stays in the stack, under the Date Editor.
    else if (!isBlank(draft.title + draft.value)) navigation.navigate('DateEditor', params);
    else navigation.dispatch(StackActions.replace('DateEditor', params));
  };

  const selects = meaning !== 'gift' && (
    <>
      <SelectChip
        label={t('noteEditor.category')}
        options={CATEGORIES}
        value={draft.category}
        getLabel={(option) => t(`categories.${option}`)}
        onChange={chooseCategory}
      />
      <SelectChip
        label={t('noteEditor.certainty')}
        options={CERTAINTIES}
        value={draft.certainty}
        getLabel={(option) => t(`certainties.${option}`)}
        onChange={(certainty) => change({ certainty })}
      />
    </>
  );

  return (
    <EditorScreen
      title={t(note ? 'noteEditor.editTitle' : 'noteEditor.newTitle')}
      accessory={
        <PersonPicker notebook={notebook} onChange={({ id }) => change({ notebookId: id })} />
      }
      editor={editor}
      footerControls={fitsFooter && selects}
      remove={note && { label: t('noteEditor.delete'), onPress: () => deleteNote(note.id) }}
    >
      <NoteFields editor={editor} detailsRef={detailsRef} autoFocus={!note} />
      <MeaningPicker personName={notebook.name} value={meaning} onChange={editor.chooseMeaning} />
      {isBlank(draft.title) && (
        <TitleChips
          category={draft.isCategorySuggested ? null : draft.category}
          notebook={notebook}
          onPick={(changes) => {
            change(changes);
            detailsRef.current?.focus();
          }}
        />
      )}
      <MeaningEffects editor={editor} />
      {!fitsFooter && selects && <ChipGroup>{selects}</ChipGroup>}
      {meaning !== 'gift' && <QuestionLink editor={editor} />}
    </EditorScreen>
  );
}

export const NoteEditorScreen = withNotebook<Params>(NoteForm);
