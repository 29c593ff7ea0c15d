import type { GiftIdea } from '../records';
import { isBlank, splitLinks, TEXT_LIMITS } from '../text';
import { parseOptionalLines, parseRequiredLine, type Field, type ParsedForm } from './fields';

export type GiftValues = Pick<GiftIdea, 'text' | 'details'>;

function parseGiftText(typed: string): Field<string> {
  return parseRequiredLine(typed, TEXT_LIMITS.gift, { code: 'giftMissing' });
}

export function parseGiftForm(draft: GiftValues): ParsedForm<GiftValues> {
  const text = parseGiftText(draft.text);
  const details = parseOptionalLines(draft.details, TEXT_LIMITS.giftDetails);
  if (text.error || details.error) return { errors: { text: text.error, details: details.error } };
  return { values: { text: text.value, details: details.value }, errors: {} };
}

/** Parses the one-line gift field. Links go into the details, and a lone link is named by its host. */
export function parseGiftLine(typed: string): Field<GiftValues> {
  const { prose, links } = splitLinks(typed);
  const host = links[0]?.replace(/^(?:https?:\/\/)?(?:www\.)?|[/?#].*/gi, '') ?? '';
  const text = parseGiftText(isBlank(prose) ? host : prose);
  if (text.error) return text;
  const details = parseOptionalLines(links.join('\n'), TEXT_LIMITS.giftDetails);
  return details.error ? details : { value: { text: text.value, details: details.value } };
}
