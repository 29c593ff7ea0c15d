import type { Note } from '../../records';
import { fitsIn } from '../../text';
import { isAmong, WORK_KINDS, type IdeaKind, type Thing } from '../kinds';
import { hasTrait } from '../words/lexicon';
import { has, type Token } from '../words/tokens';
import { isThai } from '../words/units';
import { choosePhrase } from './choice';
import { askedKind, fitsCategory, type Fields } from './cues';
import { articleFor, headOf, isAdjective, withSequels, wordsOf, type Phrase } from './phrases';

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

const unbracketed = (text: string): string => text.replace(/ ?\(([^)]*)\)/g, ', $1');

/** "Dark chocolate" and เทียนหอมกลิ่นมะลิ where the grammar is sure, and brackets elsewhere. */
function withDetail(phrase: Phrase, detail: Phrase): string {
  const [thing, more] = [wordsOf(phrase), wordsOf(detail)];
  if (!fitsIn(more, LONGEST_DETAIL)) return thing;
  const qualifies = isAdjective(detail[0]);
  if (qualifies && isThai(thing) && isThai(more)) return `${thing}${more}`;
  const isPair =
    qualifies && detail.length === 1 && phrase.length === 1 && !isThai(thing) && !isThai(more);
  return isPair ? `${more} ${thing}` : `${unbracketed(thing)} (${unbracketed(more)})`;
}

/** "Our dumpling spot" is not just any dumpling spot, and พี่เบิร์ด keeps his title. */
function withPrefix(phrase: Phrase, tokens: readonly Token[]): Phrase {
  const before = tokens[tokens.findIndex((token) => token === phrase[0]) - 1];
  return before && hasTrait(before.word, 'prefix')
    ? [{ ...before, role: 'article' }, ...phrase]
    : phrase;
}

/** Finds the thing in the title, the value or both. */
export function subjectOf(fields: Fields, note: Note): Subject | undefined {
  const [phrase, detail] = choosePhrase(fields, note);
  if (!phrase) return undefined;
  const chainOf = (first: Phrase): Phrase[] => {
    const tokens = fields.title.some((token) => token === first[0]) ? fields.title : fields.value;
    return withSequels(withPrefix(first, tokens), tokens);
  };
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
  const isTitle = has(phrase, ['work']) && isAmong(WORK_KINDS, kind);
  return {
    phrase,
    kind,
    things: [
      { words: isTitle ? `“${wordsOf(phrase)}”` : words, article: articleFor(chain[0] ?? phrase) },
    ],
  };
}
