import * as v from 'valibot';
import { EMPTY_DATA } from '../../src/domain/collections';
import {
  giftIdeaSchema,
  importantDateSchema,
  notebookSchema,
  noteSchema,
  planStepSchema,
  weeklyIdeaSchema,
} from '../../src/domain/records';

const CREATED = '2026-12-01T05:00:00.000Z';
let serial = 0;

export const buildNotebook = (fields = {}) =>
  v.parse(notebookSchema, {
    id: 'nim',
    name: 'Nim',
    relation: 'partner',
    color: '#BE123C',
    createdAt: CREATED,
    sortIndex: 0,
    ...fields,
  });

export const buildNote = (fields = {}) =>
  v.parse(noteSchema, {
    id: `note-${serial++}`,
    notebookId: 'nim',
    category: 'small',
    title: 'sunflowers',
    value: '',
    certainty: 'observed',
    questionKey: null,
    updatedAt: CREATED,
    ...fields,
  });

export const buildDate = (fields = {}) =>
  v.parse(importantDateSchema, {
    id: 'birthday',
    notebookId: 'nim',
    title: 'Nim’s birthday',
    kind: 'birthday',
    month: 1,
    day: 17,
    year: null,
    repeatsYearly: true,
    advanceDays: 7,
    remindDayBefore: true,
    remindOnDay: true,
    remindTime: '09:00',
    scheduledIds: [],
    ...fields,
  });

export const buildGift = (fields = {}) =>
  v.parse(giftIdeaSchema, {
    id: `gift-${serial++}`,
    notebookId: 'nim',
    dateId: 'birthday',
    text: 'Earrings',
    bought: Boolean(fields.boughtFor),
    createdAt: CREATED,
    ...fields,
  });

export const buildStep = (fields = {}) =>
  v.parse(planStepSchema, {
    id: `step-${serial++}`,
    dateId: 'birthday',
    order: serial,
    text: 'Book a table',
    daysBefore: null,
    done: Boolean(fields.doneFor),
    ...fields,
  });

export const buildIdea = (fields = {}) =>
  v.parse(weeklyIdeaSchema, {
    id: `idea-${serial++}`,
    notebookId: 'nim',
    weekStart: '2026-12-28',
    text: 'Pick up tulips for Nim',
    dismissed: false,
    done: true,
    ...fields,
  });

/** Nim's notebook, with whatever else the test needs. */
export const buildData = ({ settings = {}, ...lists } = {}) => ({
  ...EMPTY_DATA,
  notebooks: [buildNotebook()],
  ...lists,
  settings: { ...EMPTY_DATA.settings, deliveryGuideOffered: true, ...settings },
});
