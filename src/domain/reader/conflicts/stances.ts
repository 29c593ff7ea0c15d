import { splitClauses } from '../parsing/parse';
import { hasRole, includesRole, NOUN_ROLES, POSITIVE_ROLES, splitAtRoles } from '../words/roles';
import type { Role, Token } from '../words/tokens';

/** What a clause of a warning does with the things in it. */
type Stance = 'forbids' | 'allows' | 'praises' | 'lists' | 'narrates';
type StanceGroups = Record<Stance, Token[][]>;

/** Words that make a clause more than a list of things. */
const STORY_ROLES: Role[] = [
  'unknown',
  'plain',
  'verb',
  'lightVerb',
  'doubt',
  'health',
  'grief',
  'person',
  'when',
];

/** One other word can be an item or describe one, but not "funeral flowers" or "bitten in the park". */
function isListItem(clause: readonly Token[]): boolean {
  const [other, ...rest] = clause.filter((token) => hasRole(token, STORY_ROLES));
  const isModifier = hasRole(other, ['unknown', 'plain']) && rest.length === 0;
  return !other || (isModifier && !includesRole(clause, ['label', 'preposition']));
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

/** A list item shares the stance of the clause before it: "can have crab, fish". */
export function groupByStance(tokens: readonly Token[]): StanceGroups {
  const groups: StanceGroups = { forbids: [], allows: [], praises: [], lists: [], narrates: [] };
  for (const sentence of splitAtRoles(tokens, ['stop', 'contrast'])) {
    let current: Stance = 'lists';
    for (const clause of splitClauses(sentence)) {
      const stance = getStance(clause);
      // The last item of a forbidden list can run on: "no wine, coffee or mint until June".
      const runsOn: boolean =
        current === 'forbids' && stance === 'narrates' && hasRole(clause[0], NOUN_ROLES);
      if (!runsOn && (stance !== 'lists' || current === 'narrates')) current = stance;
      groups[current].push(clause);
    }
  }
  return groups;
}
