import { LIKING_ROLES, NOUN_ROLES, type Clause } from './parse';
import { hasRole, includesRole, type Role, type Token } from './words/tokens';

/** What a clause of a warning does with the things in it. */
export type Stance = 'forbids' | 'allows' | 'comforts' | 'praises' | 'lists' | 'narrates';

export interface StancedClause {
  tokens: Token[];
  stance: Stance;
}

const LIST_ROLES: readonly Role[] = [
  ...NOUN_ROLES,
  'variety',
  'quality',
  'filler',
  'particle',
  'conjunction',
  'article',
  'preposition',
  'symbol',
];
const POSITIVE_STANCES: readonly Stance[] = ['allows', 'comforts', 'praises'];

/** One other word can be an item or describe one, but not "funeral flowers" or "toxic to cats". */
function isListItem(tokens: readonly Token[]): boolean {
  const [other, ...rest] = tokens.filter(
    (token) => !hasRole(token, LIST_ROLES) && token.key !== 'too',
  );
  if (!other) return true;
  return (
    rest.length === 0 &&
    hasRole(other, ['unknown', 'plain']) &&
    !includesRole(tokens, ['label', 'preposition'])
  );
}

function getOwnStance(tokens: readonly Token[]): Stance {
  if (includesRole(tokens, ['allergy', 'limit', 'dislike', 'fear', 'negation'])) return 'forbids';
  // Thai also allows a thing with a bare ได้ after it.
  const endsWithCan = tokens.at(-1)?.key === 'ได้' && hasRole(tokens.at(-2), NOUN_ROLES);
  if (endsWithCan || includesRole(tokens, ['allowance'])) return 'allows';
  if (includesRole(tokens, ['want', 'self', 'favourVerb'])) return 'comforts';
  if (includesRole(tokens, LIKING_ROLES)) return 'praises';
  return isListItem(tokens) ? 'lists' : 'narrates';
}

/** A list item shares the positive stance of its sentence: "Chicken, fish and dairy are fine". */
export function addStances(clauses: readonly Clause[]): StancedClause[] {
  const result: StancedClause[] = [];
  let sentenceStart = 0;
  clauses.forEach(({ tokens, startsSentence }, index) => {
    if (startsSentence) sentenceStart = index;
    const earlier = result.slice(sentenceStart);
    const stance = getOwnStance(tokens);
    // The first sentence's list usually answers the title: "Allergies: prawns, crab is fine".
    if (
      stance === 'allows' &&
      sentenceStart > 0 &&
      earlier.every((each) => each.stance === 'lists')
    ) {
      for (const item of earlier) item.stance = stance;
    }
    const inherited = POSITIVE_STANCES.find((each) => each === earlier.at(-1)?.stance);
    result.push({ tokens, stance: stance === 'lists' ? (inherited ?? stance) : stance });
  });
  return result;
}
