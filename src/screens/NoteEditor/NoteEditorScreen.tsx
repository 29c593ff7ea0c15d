import { StackActions, useNavigation } from '@react-navigation/native';
import { useDeferredValue, useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { CertaintyPicker } from '../../components/CertaintyPicker';
import { RowGroup } from '../../components/Panel';
import { EditorScreen } from '../../components/screen/EditorScreen';
import { notebookScreen, type ParamsOf } from '../../components/screen/recordScreens';
import { SelectField } from '../../components/SelectField';
import { TextField } from '../../components/TextField';
import { CATEGORIES, type Category } from '../../domain/questions';
import type { Notebook } from '../../domain/records';
import { isBlank } from '../../domain/text';
import { useRecord } from '../../hooks/records';
import { useActions, useWords } from '../../hooks/runtime';
import { useNoteEditor } from '../../hooks/useNoteEditor';
import { IdeaSwitchRow } from './IdeaSwitchRow';
import { QuestionLinkRow } from './QuestionLinkRow';
import { TitleChips } from './TitleChips';

type Params = ParamsOf<'NoteEditor'>;

function NoteEditor({ notebook, noteId, category }: Params & { notebook: Notebook }): ReactNode {
  const navigation = useNavigation();
  const { t, question } = useWords();
  const { deleteNote } = useActions();
  const note = useRecord('notes', noteId);
  const editor = useNoteEditor(notebook, note ?? { category });
  const { draft, change } = editor;
  const readDraft = useDeferredValue(draft);
  const details = useRef<TextInput>(null);
  const focusDetails = (): void => details.current?.focus();

  const chooseCategory = (chosen: Category): void => {
    const params = { notebookId: notebook.id };
    if (chosen !== 'dates') change({ category: chosen });
    // What he has typed waits for him under the Date Editor.
    else if (!isBlank(draft.title + draft.value))
      navigation.navigate('DateEditor', { ...params, kind: 'other' });
    else navigation.dispatch(StackActions.replace('DateEditor', params));
  };

  return (
    <EditorScreen
      title={t(note ? 'noteEditor.editTitle' : 'noteEditor.newTitle')}
      editor={editor}
      remove={
        note && {
          label: t('noteEditor.delete'),
          onPress: () => editor.finish(() => deleteNote(note.id)),
        }
      }
    >
      <SelectField
        label={t('noteEditor.category')}
        options={CATEGORIES}
        value={draft.category}
        labelOf={(option) => t(`categories.${option}`)}
        onChange={chooseCategory}
      />
      {!note && (
        <TitleChips
          category={draft.category}
          title={draft.title}
          onPick={(choice) => {
            change(choice);
            focusDetails();
          }}
        />
      )}
      <TextField
        label={t('common.title')}
        value={draft.title}
        onChangeText={(title) => change({ title })}
        error={editor.errorOf('title')}
        autoFocus={!note}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={focusDetails}
      />
      <TextField
        ref={details}
        multiline
        label={t('noteEditor.details')}
        value={draft.value}
        onChangeText={(value) => change({ value })}
        error={editor.errorOf('value')}
      />
      <CertaintyPicker value={draft.certainty} onChange={(certainty) => change({ certainty })} />
      <RowGroup>
        <QuestionLinkRow
          name={notebook.name}
          category={draft.category}
          questionKey={draft.questionKey}
          onChange={(questionKey) => {
            change({ questionKey });
            if (questionKey && isBlank(draft.title)) {
              change({ title: question(questionKey, notebook.name).title });
            }
          }}
        />
        <IdeaSwitchRow
          notebook={notebook}
          noteId={noteId}
          draft={readDraft}
          onChange={(ideaUse) => change({ ideaUse })}
        />
      </RowGroup>
    </EditorScreen>
  );
}

export const NoteEditorScreen = notebookScreen<Params>(NoteEditor);
