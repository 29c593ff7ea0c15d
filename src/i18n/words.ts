import { I18n } from 'i18n-js';
import type { QuestionKey } from '../domain/questions';
import type { Language, Preferences } from '../domain/records';
import type { DeviceLocale } from '../services';
import { en, type TextKey } from './en';
import { fill, type TextValues } from './fill';
import { createFormats, type Conventions, type Formats } from './formats';
import { QUESTION_TEXTS, type QuestionText } from './questions';
import { th } from './th';

/** The app's texts and date formats, in one language and for one region. */
export interface Words extends Conventions {
  t: (key: TextKey, values?: TextValues) => string;
  question: (key: QuestionKey, name: string) => QuestionText;
  format: Formats;
}

type Choices = Pick<Preferences, 'language' | 'era'>;

const isSupported = (code: string): code is Language => code === 'en' || code === 'th';

function conventionsFor({ language, era }: Choices, device: DeviceLocale): Conventions {
  const deviceEra = device.usesBuddhistEra ? 'buddhist' : 'gregorian';
  return {
    language: language === 'device' ? (device.languages.find(isSupported) ?? 'en') : language,
    era: era === 'device' ? deviceEra : era,
    region: device.region,
    uses24HourClock: device.uses24HourClock,
  };
}

function createWords(conventions: Conventions): Words {
  const i18n = new I18n({ en, th }, { locale: conventions.language });
  i18n.interpolate = (_i18n, template, values) => fill(template, values);
  const t: Words['t'] = (key, values) => i18n.t(key, values);

  return {
    ...conventions,
    t,
    format: createFormats(conventions, (year) => t('countdown.buddhistYear', { year })),
    question(key, name) {
      const { title, prompt, tip } = QUESTION_TEXTS[key][conventions.language];
      return { title, prompt: fill(prompt, { name }), tip: fill(tip, { name }) };
    },
  };
}

const created = new Map<string, Words>();

/** The same object for the same conventions, so a change of identity means a change of words. */
export function wordsFor(choices: Choices, device: DeviceLocale): Words {
  const conventions = conventionsFor(choices, device);
  const key = JSON.stringify(conventions);
  const words = created.get(key) ?? createWords(conventions);
  created.set(key, words);
  return words;
}
