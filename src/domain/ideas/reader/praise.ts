import { hasTrait } from '../words/lexicon';
import { has, is, type Token } from '../words/tokens';
import { restOfClause } from './cues';

type Tokens = readonly Token[];

const isIntensifier = ({ word }: Token): boolean => hasTrait(word, 'intensifier');

/** In น่ารักไม่ไหว and เขินจนหน้าแดง, the gloomy words only strengthen the praise. */
export function withPraiseStrengthened(tokens: Tokens): Tokens {
  const endings = tokens.flatMap((token, index) => {
    const rest = token.role === 'like' ? restOfClause(tokens, index) : [];
    return rest.every(isIntensifier) ? rest : [];
  });
  return tokens.map((token) => (endings.includes(token) ? { ...token, role: 'filler' } : token));
}

const isFrequency = (token: Token | undefined): boolean => hasTrait(token?.word, 'frequency');

/** What she seeks out again and again, she likes: "buys a bag every week", รอกินทุกเมษา. */
export function withPursuitsPraised(tokens: Tokens, others: Tokens): Tokens {
  if (!has([...tokens, ...others], ['thing']) || has(tokens, ['person'])) return tokens;
  return tokens.map((token, index) => {
    if (!hasTrait(token.word, 'pursuit')) return token;
    // Past an unread word, it may be something else that happens every time.
    const next = restOfClause(tokens, index).find(
      (each) => isFrequency(each) || is(each, ['unknown', 'story']),
    );
    return isFrequency(next) || isFrequency(tokens[index - 1]) ? { ...token, role: 'like' } : token;
  });
}
