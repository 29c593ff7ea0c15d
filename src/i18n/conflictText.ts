import { COLLECTIONS, type ListName, type Lists, type Records } from '../domain/collections';
import { findPaletteColor } from '../domain/colors';
import { findById } from '../domain/lists';
import { SUBJECT_KINDS } from '../domain/reader/kinds';
import type { ImportantDate, Note } from '../domain/records';
import { getLeads } from '../domain/reminders/firings';
import type { Conflict } from '../domain/restore/mergeLists';
import type { TextKey } from './en';
import { getIdeaWording } from './ideas/wording';
import {
  formatLead,
  formatRecurringDay,
  formatSwitchState,
  joinForSpeech,
  joinWithDots,
} from './phrases';
import { QUESTION_TEXTS } from './questions';
import type { Translator } from './translator';

type AnyRecord = Records[ListName];

/** The text for each field of a record. Fields that share a text are shown once. */
type FieldTexts = Record<string, string | undefined>;

function describeNote({ t, language }: Translator, note: Note): FieldTexts {
  const kind = SUBJECT_KINDS.find((each) => each === note.subjectKind);
  const subjectText = joinWithDots(note.subject, kind && getIdeaWording(language).kindLabels[kind]);
  const subject = `${t('noteEditor.subject')}: ${subjectText || t('backup.automatic')}`;
  return {
    title: note.title,
    value: note.value || t('backup.noDetails'),
    category: t(`categories.${note.category}`),
    certainty: t(`certainties.${note.certainty}`),
    meaning: t(`meanings.${note.meaning ?? 'unsorted'}`),
    questionKey: `${t('noteEditor.question')}: ${note.questionKey ? QUESTION_TEXTS[note.questionKey][language].title : t('noteEditor.noQuestion')}`,
    subject,
    subjectKind: subject,
    givesIdeas: t(note.givesIdeas ? 'sorting.hints.like' : 'idea.stopUsing'),
  };
}

function describeDate(translator: Translator, date: ImportantDate): FieldTexts {
  const { t, format } = translator;
  const recurringDay = formatRecurringDay(translator, date);
  const day =
    date.rule || date.year === null ? recurringDay : `${recurringDay} ${format.year(date.year)}`;
  const kind = t(date.occasion ? `occasions.${date.occasion}` : `dateKinds.${date.kind}`);
  const leads = getLeads(date).map((lead) => formatLead(translator, lead));
  const reminders = `${t('reminders.heading')}: ${joinForSpeech(...leads) || t('common.off')}`;
  const formatSwitch = (labelKey: TextKey, isOn: boolean): string =>
    `${t(labelKey)}: ${formatSwitchState(translator, isOn)}`;
  return {
    title: date.title,
    kind,
    occasion: kind,
    rule: day,
    day,
    month: day,
    year: day,
    countsYears: formatSwitch('backup.countsYears', date.countsYears),
    repeatsYearly: formatSwitch('dateEditor.repeats', date.repeatsYearly),
    isGiftDay: formatSwitch('dateEditor.giftDay', date.isGiftDay),
    advanceDays: reminders,
    remindDayBefore: reminders,
    remindOnDay: reminders,
    remindTime: format.time(date.remindTime),
  };
}

function describeRecord(translator: Translator, record: AnyRecord, lists: Lists): FieldTexts {
  const { t, format } = translator;
  if ('name' in record) {
    return {
      name: record.name,
      relation: t(`relations.${record.relation}`),
      color: t(`colors.${findPaletteColor(record.color).name}`),
    };
  }
  if ('category' in record) return describeNote(translator, record);
  if ('month' in record) return describeDate(translator, record);
  if ('boughtFor' in record) {
    return {
      text: record.text,
      details: record.details || t('backup.noDetails'),
      dateId: findById(lists.dates, record.dateId)?.title ?? t('gifts.anyOccasion'),
      boughtFor: record.boughtFor
        ? t('gifts.boughtFor', { day: format.fullDay(record.boughtFor) })
        : t('backup.notTicked'),
    };
  }
  if ('doneFor' in record) {
    return {
      text: record.text,
      dateId: findById(lists.dates, record.dateId)?.title,
      daysBefore:
        record.daysBefore === null
          ? t('backup.noDueDay')
          : t('plan.daysBefore', { count: record.daysBefore }),
      doneFor: record.doneFor
        ? t('plan.doneFor', { day: format.fullDay(record.doneFor) })
        : t('backup.notTicked'),
    };
  }
  return {};
}

function findOwnerName(record: AnyRecord, lists: Lists): string | undefined {
  const child = 'doneFor' in record ? findById(lists.dates, record.dateId) : record;
  return child && 'notebookId' in child
    ? findById(lists.notebooks, child.notebookId)?.name
    : undefined;
}

/** "Nim · Allergies" */
export function formatConflictHeading<Name extends ListName>(
  { listName, phoneRecord }: Conflict<Name>,
  lists: Lists,
): string {
  return joinWithDots(
    findOwnerName(phoneRecord, lists),
    String(phoneRecord[COLLECTIONS[listName].labelField]),
  );
}

/** The values of `fields` in one version of a record. */
export function formatVersion(
  translator: Translator,
  record: AnyRecord,
  fields: readonly string[],
  lists: Lists,
): string {
  const texts: FieldTexts = {
    notebookId: findOwnerName(record, lists),
    ...describeRecord(translator, record, lists),
  };
  return joinWithDots(...new Set(fields.map((field) => texts[field])));
}
