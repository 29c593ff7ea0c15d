import { EMPTY_DATA } from '../../src/domain/data';
import {
  giftIdeaSchema,
  importantDateSchema,
  notebookSchema,
  noteSchema,
  planStepSchema,
} from '../../src/domain/records';

const CREATED = '2026-12-01T05:00:00.000Z';
let serial = 0;

export const aNotebook = (fields = {}) =>
  notebookSchema.parse({
    id: 'nim',
    name: 'Nim',
    relation: 'partner',
    color: '#BE123C',
    createdAt: CREATED,
    sortIndex: 0,
    ...fields,
  });

export const aNote = (fields = {}) =>
  noteSchema.parse({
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

export const aDate = (fields = {}) =>
  importantDateSchema.parse({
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

export const aGift = (fields = {}) =>
  giftIdeaSchema.parse({
    id: `gift-${serial++}`,
    dateId: 'birthday',
    text: 'Earrings',
    bought: false,
    createdAt: CREATED,
    ...fields,
  });

export const aStep = (fields = {}) =>
  planStepSchema.parse({
    id: `step-${serial++}`,
    dateId: 'birthday',
    order: serial,
    text: 'Book a table',
    daysBefore: null,
    done: false,
    ...fields,
  });

/** Nim's notebook, with whatever else the test needs. */
export const someData = ({ settings = {}, ...lists } = {}) => ({
  ...EMPTY_DATA,
  notebooks: [aNotebook()],
  ...lists,
  settings: { ...EMPTY_DATA.settings, deliveryGuideOffered: true, ...settings },
});
