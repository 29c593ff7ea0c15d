import type { Note } from '../../records';
import { conceptOf, conceptsBehind } from '../words/concepts';
import { has, is, type Token } from '../words/tokens';
import { isThai } from '../words/units';
import {
  askedKind,
  BREAKS,
  DESCRIBING,
  fitsCategory,
  NAMING,
  PRAISE,
  wordAfter,
  type Fields,
} from './cues';
import { saysWhich } from './names';
import {
  coreOf,
  describes,
  headOf,
  isAdjective,
  openingOf,
  phrasesOf,
  wordsOf,
  type Phrase,
} from './phrases';

const isSameKind = (a: Phrase, b: Phrase): boolean => headOf(a)?.kind === headOf(b)?.kind;

/** "Earl grey" says all that "tea" says, and more. "The green one" needs its title. */
function refines(specific: Phrase, general: Phrase): boolean {
  if (specific[0]?.role === 'article' || !isSameKind(specific, general)) return false;
  const concepts = conceptsBehind(coreOf(specific).map(({ key }) => key));
  return general.every(
    (token) => !is(token, [...NAMING, 'quality']) || concepts.has(conceptOf(token)),
  );
}

/** In "brunch: shakshuka" and "for the garden: a bird feeder", the title only sets the scene. */
function isSetting(general: Phrase, specific: Phrase): boolean {
  const [outer, inner] = [headOf(general)?.kind, headOf(specific)?.kind];
  return (outer === 'feast' && inner === 'dish') || (outer === 'place' && inner === 'gift');
}

function isListed(phrase: Phrase, note: Note): boolean {
  const isThing = (token: Token): boolean =>
    is(token, ['thing', 'work']) && fitsCategory(token, note);
  return fitsCategory(headOf(phrase), note) && phrase.some(isThing);
}

/** Whether `phrase` is an object, a subject or a whole clause of `value`, unlike "gone in one bite". */
function isStandaloneDetail(phrase: Phrase, value: readonly Token[]): boolean {
  const start = value.findIndex((token) => token === phrase[0]);
  const isObject = is(value[start - 1], [...PRAISE, 'story']);
  const isNoun =
    is(headOf(phrase), ['thing']) ||
    (isObject && is(phrase[0], ['thing'])) ||
    phrase.every((token) => is(token, DESCRIBING));
  // "Sends me 5 videos" and ขออีกเพลง only finish the praise.
  const isIdiom = is(phrase[0], ['number']) || phrase.every(({ role }) => role === 'label');
  const endIndex = start + phrase.length;
  // True for "mint" in "mint has always been her favourite".
  const isSubject = start === 0 && is(wordAfter(value, endIndex - 1), ['favourite']);
  return isNoun && !isIdiom && (isObject || isSubject || is(value[endIndex], BREAKS));
}

/** What the value adds to a thing in the title: "dark" in "chocolate: loves dark". */
function detailIn(fields: Fields): Phrase | undefined {
  const { title, value } = fields;
  const opening = openingOf(value);
  if (!opening || has(title, ['work'])) return undefined;
  // In "anything with little my on it", the adjective belongs to another word.
  if (opening.every(isAdjective) && has(value, ['person'])) return undefined;
  const isAnswer = (has(title, PRAISE) && opening[0] === value[0]) || saysWhich(fields);
  const isClean = !has(value, PRAISE) || isStandaloneDetail(opening, value);
  if (!isAnswer && !(describes(opening) && isClean)) return undefined;
  // An unlisted word beside a further thing may be a verdict on it.
  const core = coreOf(opening);
  const rest = opening.slice(core.length);
  return has(rest, ['thing']) && has(rest, ['unknown']) ? core : opening;
}

/** The phrase that names the thing, and one that adds to it. Nothing when that takes guessing. */
export function choosePhrase(fields: Fields, note: Note): [phrase?: Phrase, detail?: Phrase] {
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
  const opensValue = (phrase: Phrase): boolean => phrase[0] === value[0];

  if (titleThing) {
    // The answer to "Coffee order" may well be a tea.
    const isAnswered =
      note.questionKey !== null && has(title, ['favourite']) && detail?.[0] === valueThing?.[0];
    if (!detail) {
      const isNarrowed = valueThing && opensValue(valueThing) && refines(valueThing, titleThing);
      return [isNarrowed ? valueThing : titleThing];
    }
    const standsAlone =
      isAnswered ||
      has(detail, ['work']) ||
      refines(detail, titleThing) ||
      isSetting(titleThing, detail);
    return standsAlone ? [detail] : [titleThing, detail];
  }
  const isHeading = label !== undefined || askedKind(note) !== undefined || has(title, PRAISE);
  const isQuestion =
    !titleName || (has(value, ['thing']) && !has(value, PRAISE) && !has(title, ['thing']));
  if (isHeading && isQuestion && valueName && opensValue(valueName)) return [valueName];
  if (valueThing) {
    // An unlisted title may be a heading or the thing itself, and reads well in brackets as either.
    const isUnsure =
      has(title, ['unknown']) &&
      !has(title, [...PRAISE, 'label', 'filler']) &&
      opensValue(valueThing);
    if (!isUnsure || !titleName) return [valueThing];
    const isDetail = has(value, PRAISE) || (is(value[0], ['label']) && isAdjective(value[0]));
    return isDetail ? [titleName, valueThing] : [valueThing, titleName];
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
  // In "lunch: loves when I bring sushi", the label alone would omit the thing in the value.
  if (has(value, ['thing'])) return [];
  // "Sage green" does not need its "colour".
  if (detail && label?.[0]?.kind === 'motif' && !isThai(wordsOf(label))) return [detail];
  return label ? [label, detail] : [inValue.find((phrase) => has(phrase, ['label']))];
}
