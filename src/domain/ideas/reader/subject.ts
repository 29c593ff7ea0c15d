import type { Note } from '../../records';
import { fitsIn } from '../../text';
import { EDIBLE_KINDS, isAmong, type IdeaKind, type Thing } from '../kinds';
import { conceptOf, conceptsBehind } from '../words/concepts';
import { has, is, type Token } from '../words/tokens';
import { isThai } from '../words/units';
import { lexicon } from '../words/lexicon';
import { askedKind } from './cues';
import type { Fields } from './fields';
import {
  articleFor,
  coreOf,
  DESCRIBING,
  headOf,
  NAMING,
  phrasesOf,
  withSequels,
  wordsOf,
  type Phrase,
} from './phrases';

/** What a note is about. */
export interface Subject {
  phrase: Phrase;
  things: Thing[];
  /** Undefined when neither the thing nor its heading tells. */
  kind: IdeaKind | undefined;
}

const LONGEST_DETAIL = 50;

/** Under these headings a thing keeps its kind. Under "film", Ratatouille is no longer a dish. */
const LOOSE_HEADINGS: readonly IdeaKind[] = [
  'dish',
  'dessert',
  'snack',
  'drink',
  'food',
  'gift',
  'activity',
  'place',
  'habits',
];

/** In a food note, "cinema" is an occasion and "rose" is a flavour. */
const fitsCategory = (token: Token | undefined, note: Note): token is Token =>
  token !== undefined && (note.category !== 'food' || isAmong(EDIBLE_KINDS, token.kind ?? 'food'));

function kindOf(phrase: Phrase, { title }: Fields, note: Note): IdeaKind | undefined {
  const head = headOf(phrase);
  const label = title.find(
    (token) => token.role === 'label' && !phrase.includes(token) && fitsCategory(token, note),
  );
  const asked = askedKind(note);
  const heading = isAmong(LOOSE_HEADINGS, asked) ? (label?.kind ?? asked) : (asked ?? label?.kind);
  if (heading && !isAmong(LOOSE_HEADINGS, heading)) return heading;
  // Only the sentences for habits can take a bare verb.
  if (head?.word?.marker === 'to') return 'habits';
  return (fitsCategory(head, note) ? head.kind : undefined) ?? heading;
}

/** "Sushi, ramen" offers a choice, but "latte, oat milk" and "Kyoto, Japan" are one thing each. */
function isList(chain: readonly Phrase[]): boolean {
  const heads = chain.map(headOf);
  const kind = heads[0]?.kind;
  return (
    kind !== 'trip' &&
    /^[^(]*[,/]/.test(wordsOf(chain.flat())) &&
    heads.every(
      (head) => head?.role === 'thing' && head.kind === kind && !lexicon().extras.has(head.key),
    )
  );
}

function thingsFrom(phrase: Phrase, field: readonly Token[]): Thing[] {
  const chain = withSequels(phrase, field);
  if (!isList(chain)) return [{ words: wordsOf(chain.flat()), article: articleFor(phrase) }];
  return chain.map((item) => ({ words: wordsOf(item), article: articleFor(item) }));
}

/** "Dark chocolate" and เทียนหอมกลิ่นมะลิ where the grammar is sure, and brackets elsewhere. */
function withDetail(phrase: Phrase, detail: Phrase): Thing {
  const [thing, more] = [wordsOf(phrase), wordsOf(detail)];
  const article = articleFor(phrase);
  if (!fitsIn(more, LONGEST_DETAIL)) return { words: thing, article };
  if (
    (detail[0]?.role === 'quality' || (isThai(more) && detail[0]?.kind === 'motif')) &&
    isThai(thing) === isThai(more)
  ) {
    if (isThai(thing)) return { words: `${thing}${more}` };
    if (detail.length === 1 && phrase.length === 1) return { words: `${more} ${thing}`, article };
  }
  return { words: `${thing} (${more})`, article };
}

/** "Earl grey" says all that "tea" says, and more. */
function refines(specific: Phrase, general: Phrase): boolean {
  const concepts = conceptsBehind(coreOf(specific).map(({ key }) => key));
  return general.every(
    (token) => !is(token, [...NAMING, 'quality']) || concepts.has(conceptOf(token)),
  );
}

/** Finds the thing in the title, the value or both. Undefined when that takes guessing. */
export function subjectOf(fields: Fields, note: Note): Subject | undefined {
  const { title, value } = fields;
  const [inTitle, inValue] = [phrasesOf(title), phrasesOf(value)];
  const about = (phrase: Phrase, detail?: Phrase): Subject => ({
    phrase,
    things: detail
      ? [withDetail(phrase, detail)]
      : thingsFrom(phrase, inTitle.includes(phrase) ? title : value),
    kind: kindOf(phrase, fields, note),
  });
  const isListed = (phrase: Phrase): boolean => {
    const head = headOf(phrase);
    const holdsThing = phrase.some((token) => token.role === 'thing' && fitsCategory(token, note));
    return fitsCategory(head, note) && (head.role !== 'label' || holdsThing);
  };
  const isUnlisted = (phrase: Phrase): boolean => has(phrase, NAMING) && !has(phrase, ['label']);

  const [opening] = inValue;
  const detail =
    opening && has(coreOf(opening), DESCRIBING) ? withSequels(opening, value).flat() : undefined;
  const [titleThing, valueThing] = [inTitle.find(isListed), inValue.find(isListed)];
  const titleName = inTitle.find((phrase) => isUnlisted(phrase) && has(phrase, ['unknown']));
  const label = inTitle.find((phrase) => has(phrase, ['label']));
  const isAnswer = label !== undefined || askedKind(note) !== undefined;

  if (titleThing) {
    const isRefined = opening && detail && refines(opening, titleThing);
    return isRefined
      ? about(opening)
      : about(titleThing, titleThing[0]?.role === 'work' ? undefined : detail);
  }
  if (isAnswer && opening && has(opening, NAMING) && opening[0] === value[0]) return about(opening);
  if (valueThing) return about(valueThing, isAnswer ? undefined : titleName);

  const valueName = inValue.find((phrase) => has(phrase, NAMING));
  const name = inTitle.find((phrase) => has(phrase, NAMING));
  if (name && (detail || !valueName)) return about(name, detail);
  if (valueName) return name ? undefined : about(valueName);
  const general = label ?? inValue.find((phrase) => has(phrase, ['label']));
  return general && about(general, general === label ? detail : undefined);
}
