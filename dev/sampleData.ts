import * as v from 'valibot';
import { EMPTY_DATA, type Data } from '../src/domain/collections';
import { NOTEBOOK_COLORS } from '../src/domain/colors';
import {
  getDayOfMonth,
  getInstant,
  getLocalDay,
  getMonth,
  getWeekStart,
  getYear,
  shiftDay,
  type Day,
} from '../src/domain/day';
import { findById } from '../src/domain/lists';
import { findObservance } from '../src/domain/occasions';
import {
  importantDateSchema,
  notebookSchema,
  noteSchema,
  weeklyIdeaSchema,
  type ImportantDate,
  type Language,
  type Notebook,
} from '../src/domain/records';
import { suggestDateTitle } from '../src/i18n/dateTitles';
import {
  DATES,
  DONE_IDEAS,
  GIFTS,
  NOTES,
  OCCASION_DATES,
  PEOPLE,
  STEPS,
  type Bilingual,
} from './sampleRecords';

const BIRTHDAY_ID = 'date-0';

function createSampleDates(
  language: Language,
  notebooks: readonly Notebook[],
  today: Day,
): ImportantDate[] {
  const personalDates = DATES.map(([notebookId, kind, daysAway, years]) => {
    const day = shiftDay(today, daysAway);
    const year = years ? getYear(day) - years : null;
    return {
      notebookId,
      kind,
      occasion: null,
      day: getDayOfMonth(day),
      month: getMonth(day),
      year,
    };
  });
  const occasionDates = OCCASION_DATES.map(([notebookId, occasion]) => {
    const observance = findObservance(occasion, language === 'th' ? 'TH' : 'US');
    return {
      notebookId,
      kind: 'other' as const,
      occasion,
      day: 14,
      month: 5,
      year: null,
      ...observance,
    };
  });

  return [...personalDates, ...occasionDates].map((fields, index) => {
    const notebook = findById(notebooks, fields.notebookId);
    return v.parse(importantDateSchema, {
      ...fields,
      id: `date-${index}`,
      title: notebook && suggestDateTitle(language, fields, notebook),
      repeatsYearly: true,
      advanceDays: 7,
      remindDayBefore: true,
      remindOnDay: true,
      remindTime: '09:00',
    });
  });
}

export function createSampleData(language: Language, now: Date): Data {
  const pickText = (text: Bilingual): string => text.split('|')[language === 'en' ? 0 : 1] ?? text;
  const today = getLocalDay(now);
  const createdAt = getInstant(shiftDay(today, -60)).toISOString();
  const birthday = shiftDay(today, 5);
  const notebooks = PEOPLE.map(([id, name, relation], sortIndex) =>
    v.parse(notebookSchema, {
      id,
      name: pickText(name),
      relation,
      color: NOTEBOOK_COLORS[sortIndex]?.light.ink,
      createdAt,
      sortIndex,
    }),
  );

  return {
    notebooks,
    settings: {
      ...EMPTY_DATA.settings,
      permissionAsked: true,
      discreetOffered: true,
      lastBackupAt: createdAt,
    },
    dates: createSampleDates(language, notebooks, today),
    notes: NOTES.map(
      ([notebookId, category, title, value, meaning, certainty, questionKey = null], index) =>
        v.parse(noteSchema, {
          id: `note-${index}`,
          notebookId,
          category,
          title: pickText(title),
          value: pickText(value),
          meaning,
          certainty,
          questionKey,
          updatedAt: createdAt,
        }),
    ),
    gifts: GIFTS.map(([text, details, isForBirthday, yearsAgo], index) => ({
      id: `gift-${index}`,
      notebookId: 'nim',
      dateId: isForBirthday ? BIRTHDAY_ID : null,
      text: pickText(text),
      details: pickText(details),
      bought: yearsAgo !== undefined,
      boughtFor: yearsAgo === undefined ? null : shiftDay(birthday, -365 * yearsAgo),
      createdAt,
    })),
    steps: STEPS.map(([text, daysBefore, done], order) => ({
      id: `step-${order}`,
      dateId: BIRTHDAY_ID,
      order,
      text: pickText(text),
      daysBefore,
      done,
      doneFor: done ? birthday : null,
    })),
    ideas: DONE_IDEAS.map(([text, subject], index) => {
      const doneOn = shiftDay(today, -7 * (index + 1));
      const texts = { text: pickText(text), subject: pickText(subject) };
      return v.parse(weeklyIdeaSchema, {
        ...texts,
        id: `idea-${index}`,
        notebookId: 'nim',
        weekStart: getWeekStart(doneOn),
        dismissed: false,
        done: true,
        doneOn,
      });
    }),
  };
}
