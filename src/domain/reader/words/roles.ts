import type { Role, Token } from './tokens';

export const HEALTH_ROLES: readonly Role[] = ['allergy', 'condition', 'health'];
export const WARNING_ROLES: readonly Role[] = [
  ...HEALTH_ROLES,
  'limit',
  'dislike',
  'fear',
  'grief',
];
export const NEGATIVE_ROLES: readonly Role[] = [...WARNING_ROLES, 'negation'];
export const LIKING_ROLES: readonly Role[] = ['like', 'favourite'];
export const POSITIVE_ROLES: readonly Role[] = [...LIKING_ROLES, 'want', 'wish'];
export const CUE_ROLES: readonly Role[] = [...NEGATIVE_ROLES, ...POSITIVE_ROLES, 'allowance'];
export const NOUN_ROLES: readonly Role[] = ['thing', 'label', 'variety'];

export const hasRole = (token: Token | undefined, roles: readonly Role[]): boolean =>
  token !== undefined && roles.includes(token.role);

export const includesRole = (tokens: readonly Token[], roles: readonly Role[]): boolean =>
  tokens.some((token) => roles.includes(token.role));

/** The tokens before the first one that has one of `roles`. */
export function takeUntil(tokens: readonly Token[], roles: readonly Role[]): Token[] {
  const endIndex = tokens.findIndex((token) => roles.includes(token.role));
  return tokens.slice(0, endIndex < 0 ? undefined : endIndex);
}

/** The non-empty runs between the tokens that have one of `roles`. */
export function splitAtRoles(tokens: readonly Token[], roles: readonly Role[]): Token[][] {
  const runs: Token[][] = [];
  let start = 0;
  tokens.forEach((token, index) => {
    if (!roles.includes(token.role)) return;
    if (index > start) runs.push(tokens.slice(start, index));
    start = index + 1;
  });
  if (start < tokens.length) runs.push(tokens.slice(start));
  return runs;
}
