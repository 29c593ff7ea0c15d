import { TEXT_LIMITS } from '../text';
import { requiredLine, type Field } from './fields';

export function parseGiftText(typed: string): Field<string> {
  return requiredLine(typed, TEXT_LIMITS.gift, { code: 'giftMissing' });
}
