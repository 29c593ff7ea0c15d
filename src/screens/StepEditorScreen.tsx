import type { ReactNode } from 'react';
import { IconLine } from '../components/IconLine';
import { EditorScreen } from '../components/screen/EditorScreen';
import { dateScreen, type ParamsOf } from '../components/screen/recordScreens';
import { TextField } from '../components/TextField';
import { shiftDay } from '../domain/day';
import { parseDaysBefore, parseStepForm } from '../domain/forms/stepForm';
import { comingDay } from '../domain/occurrence';
import type { ImportantDate } from '../domain/records';
import { useRecord } from '../hooks/records';
import { useActions, useToday, useWords } from '../hooks/runtime';
import { useEditor } from '../hooks/useEditor';
import { formatDayWithOptionalYear } from '../i18n/phrases';

type Params = ParamsOf<'StepEditor'>;

function StepEditor({ date, stepId }: Params & { date: ImportantDate }): ReactNode {
  const words = useWords();
  const today = useToday();
  const { t } = words;
  const { saveStep, deleteStep } = useActions();
  const step = useRecord('steps', stepId);
  const editor = useEditor({
    initial: { text: step?.text ?? '', daysBefore: String(step?.daysBefore ?? '') },
    parse: parseStepForm,
    save: (values) => saveStep(date.id, stepId, values),
  });
  const { draft, change } = editor;
  const offset = parseDaysBefore(draft.daysBefore).value ?? null;
  const day = formatDayWithOptionalYear(
    words,
    shiftDay(comingDay(date, today), -(offset ?? 0)),
    today,
    'long',
  );

  return (
    <EditorScreen
      title={t(step ? 'plan.editStep' : 'plan.newStep')}
      editor={editor}
      remove={
        step && { label: t('plan.delete'), onPress: () => editor.finish(() => deleteStep(step.id)) }
      }
    >
      <TextField
        label={t('plan.step')}
        value={draft.text}
        onChangeText={(text) => change({ text })}
        error={editor.errorOf('text')}
        autoFocus={!step}
        onSubmitEditing={editor.submit}
      />
      <TextField
        label={t('plan.daysBeforeField')}
        value={draft.daysBefore}
        onChangeText={(daysBefore) => change({ daysBefore })}
        error={editor.errorOf('daysBefore')}
        inputMode="numeric"
      />
      <IconLine icon="calendar-clock-outline">
        {t(offset === null ? 'plan.dueHint' : 'plan.due', { day })}
      </IconLine>
    </EditorScreen>
  );
}

export const StepEditorScreen = dateScreen<Params>(StepEditor);
