import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { RowGroup } from '../../components/controls/Panel';
import { SwitchRow } from '../../components/controls/SwitchRow';
import { TextField } from '../../components/controls/TextField';
import { PersonPicker } from '../../components/people/PersonPicker';
import { QuestionTip } from '../../components/questions/QuestionTip';
import { ReminderNotice } from '../../components/reminders/ReminderNotice';
import { EditorScreen } from '../../components/screen/EditorScreen';
import { withNotebook, type ParamsOf } from '../../components/screen/recordScreens';
import { applyObservance, followsObservance } from '../../domain/forms/dateDraft';
import { findObservance, OBSERVANCES } from '../../domain/occasions';
import { isDateQuestion } from '../../domain/questions';
import type { Notebook, Occasion } from '../../domain/records';
import { useRecord } from '../../hooks/records';
import { useActions } from '../../hooks/runtime';
import { useTranslator } from '../../hooks/translator';
import { DayFields } from './DayFields';
import { KindFields } from './KindFields';
import { ObservanceSheet, OccasionDayRow } from './OccasionDay';
import { ReminderFields } from './ReminderFields';
import { useDateEditor } from './useDateEditor';

type Params = ParamsOf<'DateEditor'>;

function DateEditor({
  notebook: initialNotebook,
  dateId,
  kind,
}: Params & { notebook: Notebook }): ReactNode {
  const { t, region } = useTranslator();
  const { deleteDate } = useActions();
  const date = useRecord('dates', dateId);
  const editor = useDateEditor(initialNotebook, date, kind);
  const { draft, change, notebook } = editor;
  const { occasion } = draft;
  const [isChoosingDay, setChoosingDay] = useState(false);
  const [hasOwnDay, setHasOwnDay] = useState(
    occasion !== null &&
      !OBSERVANCES[occasion].some((observance) => followsObservance(draft, observance)),
  );
  const [kindFieldsHeight, setKindFieldsHeight] = useState(0);
  const showsDayFields = occasion === null || hasOwnDay;

  const pickOccasion = (picked: Occasion): void => {
    const observance = findObservance(picked, region);
    change({ kind: 'other', occasion: picked, ...applyObservance(observance) });
    setHasOwnDay(false);
    setChoosingDay(!observance);
  };
  const pickFixedDay = (): void => {
    change(applyObservance(undefined));
    setHasOwnDay(true);
  };

  return (
    <EditorScreen
      title={t(date ? 'dateEditor.editTitle' : 'dateEditor.newTitle')}
      accessory={
        !date && (
          <PersonPicker notebook={notebook} onChange={({ id }) => change({ notebookId: id })} />
        )
      }
      editor={editor}
      errorOffset={kindFieldsHeight}
      remove={date && { label: t('dateEditor.delete'), onPress: () => deleteDate(date.id) }}
    >
      <View onLayout={({ nativeEvent }) => setKindFieldsHeight(nativeEvent.layout.height)}>
        <KindFields editor={editor} date={date} onPickOccasion={pickOccasion} />
      </View>
      <TextField
        label={t('common.title')}
        value={draft.title}
        onChangeText={(title) => change({ title })}
        error={editor.getError('title')}
      />
      {showsDayFields ? (
        <DayFields editor={editor} autoFocus={!date && kind !== undefined} />
      ) : (
        <OccasionDayRow editor={editor} onPress={() => setChoosingDay(true)} />
      )}
      <RowGroup>
        {showsDayFields && (
          <SwitchRow
            title={t('dateEditor.repeats')}
            value={draft.repeatsYearly}
            onChange={(repeatsYearly) => change({ repeatsYearly })}
          />
        )}
        {draft.kind === 'other' && (
          <SwitchRow
            title={t('dateEditor.giftDay')}
            value={draft.isGiftDay}
            onChange={(isGiftDay) => change({ isGiftDay })}
          />
        )}
      </RowGroup>
      {kind && isDateQuestion(kind) && kind === draft.kind && (
        <QuestionTip questionKey={kind} notebook={notebook} />
      )}
      <ReminderFields draft={draft} change={change} />
      <ReminderNotice />
      {isChoosingDay && occasion && (
        <ObservanceSheet
          editor={editor}
          occasion={occasion}
          onPickFixedDay={pickFixedDay}
          onClose={() => setChoosingDay(false)}
        />
      )}
    </EditorScreen>
  );
}

export const DateEditorScreen = withNotebook<Params>(DateEditor);
