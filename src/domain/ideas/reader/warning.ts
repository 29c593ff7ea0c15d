import type { Note } from '../../records';
import { remembered } from '../remembered';
import { conceptOf, namesGroup, partsOf } from '../words/concepts';
import { hasTrait } from '../words/lexicon';
import { has, type Token } from '../words/tokens';
import { isThai, keyOfUnits, undoubled } from '../words/units';
import { stanceOf, type Clause } from './stance';

export interface Warning {
  /** False when the note only might be a warning. */
  isStated: boolean;
  /** What it rules out. */
  concepts: readonly string[];
  /** Unlisted Thai words. Their edges are unsure, so they are looked for inside other words. */
  fragments: readonly string[];
  /** The key of all that it says, in which to look for the title of a work. */
  key: string;
}

const SHORTEST_UNLISTED_WORD = 3;

function isRuledOut(token: Token, clause: Clause): boolean {
  switch (token.role) {
    case 'thing':
      return true;
    case 'unknown':
      return token.end - token.start >= SHORTEST_UNLISTED_WORD;
    case 'quality':
      // "Hates pink" is about a colour, but "hates pink roses" is about roses.
      return !has(clause, ['thing']) && !hasTrait(token.word, 'leadIn');
    default:
      return namesGroup(token);
  }
}

// A shorter piece would turn up by chance.
const isFragment = ({ role, key }: Token): boolean =>
  role === 'unknown' && isThai(key) && key.split(' ').length > 2;

/** What a note of any category rules out, or null if it is no warning. */
export const warningOf = remembered(
  new WeakMap<Note, Warning | null>(),
  (note: Note): Warning | null => {
    const { against, concern } = stanceOf(note);
    if (against.length === 0) return null;

    const named = against.flatMap((clause) => clause.filter((token) => isRuledOut(token, clause)));
    // Disliking milk tea says nothing about milk, but falling ill from it might.
    const parts = concern === 'harm' ? named.flatMap(({ key }) => partsOf(key)) : [];
    return {
      isStated: concern !== 'doubt',
      concepts: [...named, ...parts.filter(({ role }) => role === 'thing')]
        .map(conceptOf)
        .map(undoubled),
      fragments: named.filter(isFragment).map(({ key }) => key),
      key: keyOfUnits(against.flat()),
    };
  },
);
