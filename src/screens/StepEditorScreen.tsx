import type { ReactNode } from 'react';
import { IconLine } from '../components/controls/IconLine';
import { TextField } from '../components/controls/TextField';
import { EditorScreen } from '../components/screen/EditorScreen';
import { withDate, type DateProps, type ParamsOf } from '../components/screen/recordScreens';
import { shiftDay } from '../domain/day';
import { parseDaysBefore, parseStepForm } from '../domain/forms/stepForm';
import { getComingDay } from '../domain/occurrence';
import { useRecord } from '../hooks/records';
import { useActions, useToday } from '../hooks/runtime';
import { useTranslator } from '../hooks/translator';
import { useEditor } from '../hooks/useEditor';
import { formatDayWithOptionalYear } from '../i18n/phrases';

type Params = ParamsOf<'StepEditor'>;

function StepEditor({ date, stepId }: Params & DateProps): ReactNode {
  const translator = useTranslator();
  const today = useToday();
  const { t } = translator;
  const { saveStep, deleteStep } = useActions();
  const step = useRecord('steps', stepId);
  const editor = useEditor({
    initial: { text: step?.text ?? '', daysBefore: String(step?.daysBefore ?? '') },
    parse: parseStepForm,
    save: (values) => saveStep(date.id, stepId, values),
  });
  const { draft, change } = editor;
  const daysBefore = parseDaysBefore(draft.daysBefore).value ?? null;
  const day = formatDayWithOptionalYear(
    translator,
    shiftDay(getComingDay(date, today), -(daysBefore ?? 0)),
    today,
    'long',
  );

  return (
    <EditorScreen
      title={t('plan.editStep')}
      editor={editor}
      remove={{ label: t('plan.delete'), onPress: () => deleteStep(stepId) }}
    >
      <TextField
        label={t('plan.step')}
        value={draft.text}
        onChangeText={(text) => change({ text })}
        error={editor.getError('text')}
        onSubmitEditing={editor.submit}
      />
      <TextField
        label={t('plan.daysBeforeField')}
        value={draft.daysBefore}
        onChangeText={(typed) => change({ daysBefore: typed })}
        error={editor.getError('daysBefore')}
        inputMode="numeric"
      />
      <IconLine icon="calendar-clock-outline">
        {t(daysBefore === null ? 'plan.dueHint' : 'plan.due', { day })}
      </IconLine>
    </EditorScreen>
  );
}

export const StepEditorScreen = withDate<Params>(StepEditor);
