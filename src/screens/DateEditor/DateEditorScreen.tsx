import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Choices } from '../../components/Choices';
import { Panel } from '../../components/Panel';
import { QuestionTip } from '../../components/QuestionTip';
import { ReminderNotice } from '../../components/ReminderNotice';
import { EditorScreen } from '../../components/screen/EditorScreen';
import { notebookScreen, type ParamsOf } from '../../components/screen/recordScreens';
import { SwitchRow } from '../../components/SwitchRow';
import { TextField } from '../../components/TextField';
import { isDateQuestion } from '../../domain/questions';
import { DATE_KINDS, type Notebook } from '../../domain/records';
import { useRecord } from '../../hooks/records';
import { useActions, useWords } from '../../hooks/runtime';
import { DayFields } from './DayFields';
import { ReminderFields } from './ReminderFields';
import { useDateEditor } from './useDateEditor';

type Params = ParamsOf<'DateEditor'>;

function DateEditor({ notebook, dateId, kind }: Params & { notebook: Notebook }): ReactNode {
  const navigation = useNavigation();
  const { t } = useWords();
  const { deleteDate } = useActions();
  const date = useRecord('dates', dateId);
  const editor = useDateEditor(notebook, date, kind);
  const { draft, change } = editor;
  const [firstEmptyField] = useState((['title', 'day'] as const).find((field) => !draft[field]));

  const leaveDeletedDate = (): void =>
    navigation.dispatch(({ routes }) =>
      StackActions.pop(routes.at(-2)?.name === 'DateDetail' ? 2 : 1),
    );

  return (
    <EditorScreen
      title={t(date ? 'dateEditor.editTitle' : 'dateEditor.newTitle')}
      editor={editor}
      remove={
        date && {
          label: t('dateEditor.delete'),
          onPress: () => editor.finish(() => deleteDate(date.id), leaveDeletedDate),
        }
      }
    >
      {kind && isDateQuestion(kind) && <QuestionTip questionKey={kind} name={notebook.name} />}
      <Choices
        look="chips"
        label={t('dateEditor.kind')}
        options={DATE_KINDS}
        value={draft.kind}
        labelOf={(option) => t(`dateKinds.${option}`)}
        onChange={(option) => change({ kind: option })}
      />
      <TextField
        label={t('common.title')}
        value={draft.title}
        onChangeText={(title) => change({ title })}
        error={editor.errorOf('title')}
        autoFocus={firstEmptyField === 'title'}
      />
      <DayFields editor={editor} autoFocus={firstEmptyField === 'day'} />
      <Panel>
        <SwitchRow
          title={t('dateEditor.repeats')}
          value={draft.repeatsYearly}
          onChange={(repeatsYearly) => change({ repeatsYearly })}
        />
      </Panel>
      <ReminderFields draft={draft} change={change} />
      <ReminderNotice />
    </EditorScreen>
  );
}

export const DateEditorScreen = notebookScreen<Params>(DateEditor);
