import {
  isFamily,
  LANGUAGES,
  type DateKind,
  type ImportantDate,
  type Language,
  type Notebook,
  type Relation,
} from '../domain/records';
import { fillTemplate } from './fill';
import { TRANSLATIONS, type Translator } from './translator';

type DateType = Pick<ImportantDate, 'kind' | 'occasion'>;
type Person = Pick<Notebook, 'name' | 'relation'>;

/** A mother or sister was never "first met", so that kind is worded as a shared special day. */
function getWordingKey(kind: DateKind, relation: Relation): DateKind | 'special_day' {
  return kind === 'first_meeting' && isFamily(relation) ? 'special_day' : kind;
}

export function formatDateKind({ t }: Translator, kind: DateKind, relation: Relation): string {
  return t(`dateKinds.${getWordingKey(kind, relation)}`);
}

/** Empty for a date of kind `other` that is no occasion. */
export function suggestDateTitle(
  language: Language,
  { kind, occasion }: DateType,
  { name, relation }: Person,
): string {
  const texts = TRANSLATIONS[language];
  const key = getWordingKey(kind, relation);
  if (occasion) return texts.occasions[occasion];
  return key === 'other' ? '' : fillTemplate(texts.dateEditor.titles[key], { name });
}

/** Whether the title of `date` is the one that the app suggests, in either language. */
export function hasSuggestedTitle(date: DateType & { title: string }, person: Person): boolean {
  // The relation may have changed since the title was suggested.
  const relations: Relation[] =
    date.kind === 'first_meeting' ? ['partner', 'mother'] : [person.relation];
  return LANGUAGES.some((language) =>
    relations.some(
      (relation) => suggestDateTitle(language, date, { ...person, relation }) === date.title,
    ),
  );
}

/** "Birthday" in place of "Nim’s birthday", where the person is already named. */
export function formatShortTitle(
  translator: Translator,
  date: ImportantDate,
  person: Person,
): string {
  return date.kind !== 'other' && hasSuggestedTitle(date, person)
    ? formatDateKind(translator, date.kind, person.relation)
    : date.title;
}
