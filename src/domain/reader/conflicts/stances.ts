import { memoizeByIdentity } from '../../memoize';
import { splitClauses } from '../parsing/parse';
import { hasRole, includesRole, NOUN_ROLES, POSITIVE_ROLES, splitAtRoles } from '../words/roles';
import type { Role, Token } from '../words/tokens';

/** What a clause of a warning does with the things in it. */
type Stance = 'forbids' | 'allows' | 'praises' | 'lists' | 'narrates';
type StanceGroups = Record<Stance, Token[][]>;

const LINK_ROLES: Role[] = [
  'filler',
  'particle',
  'conjunction',
  'article',
  'preposition',
  'symbol',
];
const LIST_ROLES: Role[] = [...NOUN_ROLES, ...LINK_ROLES, 'quality'];

/** One other word can be an item or describe one, but not "funeral flowers" or "toxic to cats". */
function isListItem(clause: readonly Token[]): boolean {
  const others = clause.filter((token) => !hasRole(token, LIST_ROLES) && token.key !== 'too');
  const hasOneWord = others.length === 1 && hasRole(others[0], ['unknown', 'plain']);
  return others.length === 0 || (hasOneWord && !includesRole(clause, ['label', 'preposition']));
}

function getStance(clause: readonly Token[]): Stance {
  if (includesRole(clause, ['allergy', 'limit', 'dislike', 'fear', 'negation'])) return 'forbids';
  // Thai also allows a thing with a bare ได้ after it.
  const endsWithCan = clause.at(-1)?.key === 'ได้' && hasRole(clause.at(-2), NOUN_ROLES);
  if (endsWithCan || includesRole(clause, ['allowance'])) return 'allows';
  if (includesRole(clause, ['medical'])) return 'forbids';
  if (includesRole(clause, [...POSITIVE_ROLES, 'self'])) return 'praises';
  return isListItem(clause) ? 'lists' : 'narrates';
}

/** A clause with no cue shares the stance of its sentence: "Chicken, fish and dairy are fine". */
export const groupByStance = memoizeByIdentity((tokens: readonly Token[]): StanceGroups => {
  const groups: StanceGroups = { forbids: [], allows: [], praises: [], lists: [], narrates: [] };
  splitAtRoles(tokens, ['stop', 'contrast']).forEach((sentence, sentenceIndex) => {
    const clauses = splitClauses(sentence).map((clause) => ({ clause, stance: getStance(clause) }));
    // The first sentence's list usually answers the title: "Allergies: prawns, crab is fine".
    const firstStance = clauses.find(({ stance }) => stance !== 'lists')?.stance;
    let previous: Stance = sentenceIndex > 0 && firstStance === 'allows' ? 'allows' : 'lists';
    for (const { clause, stance } of clauses) {
      // The last item of a forbidden list can run on: "no wine, coffee or mint for a month".
      const runsOn: boolean =
        stance === 'narrates' && previous === 'forbids' && hasRole(clause[0], NOUN_ROLES);
      if (!runsOn && (stance !== 'lists' || previous === 'narrates')) previous = stance;
      groups[previous].push(clause);
    }
  });
  return groups;
});
