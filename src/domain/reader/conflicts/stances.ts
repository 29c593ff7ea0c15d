import { splitClauses } from '../parsing/parse';
import { hasRole, includesRole, NOUN_ROLES, POSITIVE_ROLES, splitAtRoles } from '../words/roles';
import type { Role, Token } from '../words/tokens';

/** What a clause of a warning does with the things in it. */
type Stance = 'forbids' | 'allows' | 'praises' | 'lists' | 'narrates';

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

/** A list item shares the positive stance of its sentence: "Chicken, fish and dairy are fine". */
export function groupByStance(tokens: readonly Token[]): Record<Stance, Token[][]> {
  const groups: Record<Stance, Token[][]> = {
    forbids: [],
    allows: [],
    praises: [],
    lists: [],
    narrates: [],
  };
  splitAtRoles(tokens, ['stop', 'contrast']).forEach((sentence, sentenceIndex) => {
    const clauses = splitClauses(sentence).map((clause) => ({ clause, stance: getStance(clause) }));
    // The first sentence's list usually answers the title: "Allergies: prawns, crab is fine".
    const isAllowed =
      sentenceIndex > 0 && clauses.find(({ stance }) => stance !== 'lists')?.stance === 'allows';
    let listStance: Stance = isAllowed ? 'allows' : 'lists';
    for (const { clause, stance } of clauses) {
      groups[stance === 'lists' ? listStance : stance].push(clause);
      if (stance !== 'lists')
        listStance = stance === 'allows' || stance === 'praises' ? stance : 'lists';
    }
  });
  return groups;
}
