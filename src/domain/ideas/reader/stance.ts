import type { Note } from '../../records';
import { conceptOf, conceptsBehind } from '../words/concepts';
import { has, is, type Token } from '../words/tokens';
import { BREAKS, filingOf, PRAISE, WARNING, wordAfter, type Fields } from './cues';
import { doubtedField } from './doubt';
import { tokenizeNote } from './fields';

export type Clause = readonly Token[];

export interface Stance {
  /** The words that an idea may draw on. */
  open: Fields;
  /** The clauses that say what to keep away. Empty unless the note is a warning. */
  against: readonly Clause[];
  concern: 'harm' | 'taste' | 'doubt' | null;
}

const NOTHING: Fields = { title: [], value: [] };

/** "Hates olives" names its object; "gives her hives" may be about anything in the note. */
function namesObject(tokens: readonly Token[], index: number): boolean {
  if (!is(tokens[index], WARNING)) return false;
  const object = wordAfter(tokens, index);
  return object?.role === 'thing' || (object?.role === 'quality' && tokens[index]?.role !== 'harm');
}

function clausesOf(tokens: readonly Token[]): Clause[] {
  const clauses: Token[][] = [];
  tokens.forEach((token, index) => {
    const clause = clauses.at(-1);
    const turns =
      clause &&
      namesObject(tokens, index) &&
      has(clause, PRAISE) &&
      has(clause, ['thing', 'quality']);
    if (!clause || turns || is(token, BREAKS) || token.role === 'contrast') clauses.push([token]);
    else clause.push(token);
  });
  return clauses;
}

/** In "flowers: hates lilies" the title is only the topic, and other flowers are still welcome. */
function topicsOf({ title, value }: Fields): Token[] {
  const things = value.filter((token) => token.role === 'thing');
  const named = conceptsBehind(things.map(({ key }) => key));
  return title.filter(
    (token, index) => named.has(conceptOf(token)) && !is(title[index - 1], ['harm', 'negation']),
  );
}

/** Parts a note into what it warns against and what is left. Any doubt goes to the warning. */
export function stanceOf(note: Note): Stance {
  const fields = tokenizeNote(note);
  const { title, value } = fields;
  const filing = filingOf(note);
  const warnsThroughout = filing === 'harm' || filing === 'dislike' || has(title, WARNING);
  if (!warnsThroughout && !has(value, WARNING)) {
    const doubted = doubtedField(fields, note);
    return doubted
      ? { open: NOTHING, against: [doubted], concern: 'doubt' }
      : { open: fields, against: [], concern: null };
  }

  const harmful = filing === 'harm' || has(title, ['harm']) || has(value, ['harm']);
  const concern = harmful ? 'harm' : 'taste';
  const clauses = clausesOf(value);
  const isAimed = (clause: Clause): boolean =>
    !has(clause, WARNING) || clause.some((_, index) => namesObject(clause, index));
  const aimed = !warnsThroughout && clauses.every(isAimed);
  const isOnlyTaste = aimed && !has(value, ['harm', 'negation']);

  const praised = clauses.filter(
    (clause) =>
      aimed && has(clause, PRAISE) && has(clause, ['thing', 'quality']) && !has(clause, WARNING),
  );
  if (praised.length > 0) {
    const open = isOnlyTaste ? { title, value: praised.flat() } : NOTHING;
    return { open, against: clauses.filter((clause) => !praised.includes(clause)), concern };
  }

  // "Gluten: no bread" still rules out gluten, so only a taste can narrow more than a label.
  const mayNarrow = !harmful || (!warnsThroughout && (aimed || has(value, PRAISE)));
  const topics = (mayNarrow ? topicsOf(fields) : []).filter(
    ({ role }) => role === 'label' || isOnlyTaste,
  );
  const isTopical = (token: Token): boolean =>
    topics.includes(token) || (topics.length > 0 && token.role === 'quality');
  const subject = title.filter((token) => !isTopical(token));
  return { open: NOTHING, against: [...clausesOf(subject), ...clauses], concern };
}
