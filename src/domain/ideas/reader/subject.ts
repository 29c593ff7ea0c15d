import type { Note } from '../../records';
import { fitsIn } from '../../text';
import { EDIBLE_KINDS, isAmong, type IdeaKind, type Thing } from '../kinds';
import { conceptOf, conceptsBehind } from '../words/concepts';
import { hasTrait } from '../words/lexicon';
import { has, is, type Token } from '../words/tokens';
import { isThai } from '../words/units';
import { askedKind, BREAKS, DESCRIBING, NAMING, PRAISE, type Fields } from './cues';
import {
  articleFor,
  coreOf,
  describes,
  headOf,
  openingOf,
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
export const fitsCategory = (token: Token | undefined, note: Note): token is Token =>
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
      (head) => head?.role === 'thing' && head.kind === kind && !hasTrait(head.word, 'extra'),
    )
  );
}

/** "Dark chocolate" and เทียนหอมกลิ่นมะลิ where the grammar is sure, and brackets elsewhere. */
function withDetail(phrase: Phrase, detail: Phrase): string {
  const [thing, more] = [wordsOf(phrase), wordsOf(detail)];
  if (!fitsIn(more, LONGEST_DETAIL)) return thing;
  const [lead] = detail;
  const isAdjective = lead?.role === 'quality' || (lead?.role === 'label' && lead.kind === 'motif');
  if (isAdjective && isThai(thing) && isThai(more)) return `${thing}${more}`;
  const isPair =
    isAdjective && detail.length === 1 && phrase.length === 1 && !isThai(thing) && !isThai(more);
  return isPair ? `${more} ${thing}` : `${thing} (${more})`;
}

const isSameKind = (a: Phrase, b: Phrase): boolean => headOf(a)?.kind === headOf(b)?.kind;

/** "Earl grey" says all that "tea" says, and more. "The green one" needs its title. */
function refines(specific: Phrase, general: Phrase): boolean {
  if (specific[0]?.role === 'article' || !isSameKind(specific, general)) return false;
  const concepts = conceptsBehind(coreOf(specific).map(({ key }) => key));
  return general.every(
    (token) => !is(token, [...NAMING, 'quality']) || concepts.has(conceptOf(token)),
  );
}

function isListed(phrase: Phrase, note: Note): boolean {
  const isThing = (token: Token): boolean =>
    is(token, ['thing', 'work']) && fitsCategory(token, note);
  return fitsCategory(headOf(phrase), note) && phrase.some(isThing);
}

/** What the value adds to a thing in the title: "dark" in "chocolate: loves dark". */
function detailIn({ title, value }: Fields): Phrase | undefined {
  const opening = openingOf(value);
  if (!opening || has(title, ['work'])) return undefined;
  const isAnswer = has(title, PRAISE) && opening[0] === value[0];
  // Amid praise, a detail follows the cue or has a clause to itself, unlike "gone in one bite".
  const start = value.findIndex((token) => token === opening[0]);
  const standsApart = is(value[start - 1], PRAISE) || is(value[start + opening.length], BREAKS);
  const isNoun =
    headOf(opening)?.role === 'thing' || opening.every((token) => is(token, DESCRIBING));
  const isClean = !has(value, PRAISE) || (standsApart && isNoun);
  if (!isAnswer && !(describes(opening) && isClean)) return undefined;
  // An unlisted word beside a further thing may be a verdict on it.
  const core = coreOf(opening);
  const rest = opening.slice(core.length);
  return has(rest, ['thing']) && has(rest, ['unknown']) ? core : opening;
}

/** The phrase that names the thing, and one that adds to it. Nothing when that takes guessing. */
function choose(fields: Fields, note: Note): [phrase?: Phrase, detail?: Phrase] {
  const { title, value } = fields;
  const [inTitle, inValue] = [phrasesOf(title), phrasesOf(value)];
  const [titleThing, valueThing] = [inTitle, inValue].map((phrases) =>
    phrases.find((phrase) => isListed(phrase, note)),
  );
  const [titleName, valueName] = [inTitle, inValue].map((phrases) =>
    phrases.find((phrase) => has(phrase, NAMING)),
  );
  const label = inTitle.find((phrase) => has(phrase, ['label']));
  const detail = detailIn(fields);

  if (titleThing) {
    // The answer to "Coffee order" may well be a tea.
    const isAnswered =
      note.questionKey !== null && has(title, ['favourite']) && detail === valueThing;
    return detail && (isAnswered || refines(detail, titleThing)) ? [detail] : [titleThing, detail];
  }
  const isHeading = label !== undefined || askedKind(note) !== undefined || has(title, PRAISE);
  const isQuestion =
    !titleName || (has(value, ['thing']) && !has(value, PRAISE) && !has(title, ['thing']));
  if (isHeading && isQuestion && valueName && valueName[0] === value[0]) return [valueName];
  if (valueThing) {
    // An unlisted title may be a heading or the thing itself, and reads well in brackets as either.
    const isUnsure =
      !label && !has(title, PRAISE) && has(title, ['unknown']) && valueThing[0] === value[0];
    if (!isUnsure || !titleName) return [valueThing];
    return has(value, PRAISE) ? [titleName, valueThing] : [valueThing, titleName];
  }
  if (titleName) {
    // Words that open the value, or that a praise points at, rival the title.
    const lead = value[value.findIndex((token) => token === valueName?.[0]) - 1];
    const hasRival =
      valueName !== undefined && (lead === undefined || is(lead, PRAISE) || has(value, ['thing']));
    return detail || !hasRival ? [titleName, detail] : [];
  }
  if (label && has(label, ['quality']) && has(value, PRAISE)) return [label];
  if (valueName) return [valueName];
  return label ? [label, detail] : [inValue.find((phrase) => has(phrase, ['label']))];
}

/** Finds the thing in the title, the value or both. */
export function subjectOf(fields: Fields, note: Note): Subject | undefined {
  const [phrase, detail] = choose(fields, note);
  if (!phrase) return undefined;
  const chainOf = (first: Phrase): Phrase[] =>
    withSequels(
      first,
      fields.title.some((token) => token === first[0]) ? fields.title : fields.value,
    );
  const chain = chainOf(phrase);
  const kind = kindOf(phrase, fields, note);
  if (!detail && isList(chain)) {
    return {
      phrase,
      kind,
      things: chain.map((item) => ({ words: wordsOf(item), article: articleFor(item) })),
    };
  }
  const words = detail ? withDetail(chain.flat(), chainOf(detail).flat()) : wordsOf(chain.flat());
  return { phrase, kind, things: [{ words, article: articleFor(phrase) }] };
}
