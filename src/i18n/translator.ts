import type { QuestionKey } from '../domain/questions';
import { isFamily, type Language, type Notebook } from '../domain/records';
import type { Preferences } from '../domain/settings';
import type { DeviceLocale } from '../services';
import { en, type TextKey, type Translation } from './en';
import { fillTemplate, type TextValues } from './fill';
import { createFormats, type Conventions, type Formats } from './formats';
import { isolateText } from './isolate';
import { QUESTION_TEXTS, SPECIAL_DAY_TEXTS, type QuestionText } from './questions';
import { th } from './th';

/** The app's texts and date formats, in one language and for one region. */
export interface Translator extends Conventions {
  t: (key: TextKey, values?: TextValues) => string;
  getQuestion: (key: QuestionKey, person: Pick<Notebook, 'name' | 'relation'>) => QuestionText;
  format: Formats;
}

export const TRANSLATIONS: Record<Language, Translation> = { en, th };

type LocalePreferences = Pick<Preferences, 'language' | 'era'>;

const isSupported = (code: string): code is Language => code in TRANSLATIONS;

function resolveConventions(
  { language, era }: LocalePreferences,
  device: DeviceLocale,
): Conventions {
  const deviceEra = device.usesBuddhistEra ? 'buddhist' : 'gregorian';
  return {
    language: language === 'device' ? (device.languages.find(isSupported) ?? 'en') : language,
    era: era === 'device' ? deviceEra : era,
    region: device.region,
    uses24HourClock: device.uses24HourClock,
  };
}

function fillIsolated(template: string, values: TextValues): string {
  const entries = Object.entries(values).map(([slot, value]) => [slot, isolateText(String(value))]);
  return fillTemplate(template, Object.fromEntries(entries));
}

/** A nested table of texts. A plural is a table with the keys `one` and `other`. */
type TextTree = string | { [name: string]: TextTree };

function findTemplate(tree: TextTree, path: readonly string[], count: unknown): string {
  if (typeof tree === 'string') return tree;
  const [name = count === 1 ? 'one' : 'other', ...rest] = path;
  const subtree = tree[name];
  if (subtree === undefined) throw new Error(`No translation under the key segment ${name}`);
  return findTemplate(subtree, rest, count);
}

function createTranslator(conventions: Conventions): Translator {
  const translation = TRANSLATIONS[conventions.language];
  const t: Translator['t'] = (key, values = {}) =>
    fillIsolated(findTemplate(translation, key.split('.'), values.count), values);

  return {
    ...conventions,
    t,
    format: createFormats(conventions, (year) => t('countdown.buddhistYear', { year })),
    getQuestion(key, { name, relation }) {
      const texts =
        key === 'first_meeting' && isFamily(relation) ? SPECIAL_DAY_TEXTS : QUESTION_TEXTS[key];
      const { title, prompt, tip } = texts[conventions.language];
      return { title, prompt: fillIsolated(prompt, { name }), tip: fillIsolated(tip, { name }) };
    },
  };
}

const translatorCache = new Map<string, Translator>();

/** The same object for the same conventions, so a change of identity means a change of text. */
export function getTranslator(preferences: LocalePreferences, device: DeviceLocale): Translator {
  const conventions = resolveConventions(preferences, device);
  const key = JSON.stringify(conventions);
  const translator = translatorCache.get(key) ?? createTranslator(conventions);
  translatorCache.set(key, translator);
  return translator;
}
