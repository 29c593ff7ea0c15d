import type { Note } from '../../records';
import { hasTrait } from '../words/lexicon';
import { has, is, type Token } from '../words/tokens';
import { canGiveIdeas, filingOf, PRAISE, type Fields } from './cues';
import { saysWhich } from './names';
import { describes, isAdjective, openingOf } from './phrases';

/** "Oysters: we left the party early" names a thing, and then says who knows what about it. */
function hasUnreadRemark(fields: Fields, note: Note): boolean {
  const { value } = fields;
  if (has(value, ['story', 'contrast'])) return true;
  if (note.category === 'habits' || !has(value, ['unknown'])) return false;
  return !describes(openingOf(value)) && !saysWhich(fields);
}

/** "Bottom of the list: marzipan" does the same the other way round. */
function hasUnreadHeading({ title, value }: Fields): boolean {
  // Above กลิ่นชาขาว, the title is the thing that has the scent.
  if (value[0]?.role === 'label' && isAdjective(value[0])) return false;
  const occasion = title.findIndex(({ role }) => role === 'when');
  const heading = occasion < 0 ? title : title.slice(0, occasion);
  if (has(heading, ['label'])) return has(heading, ['unknown']);
  return heading.some(
    (token) => is(token, ['unknown', 'plain']) && !hasTrait(token.word, 'heading'),
  );
}

/** The field that names a thing, when the other one may be a warning that no list explains. */
export function doubtedField(fields: Fields, note: Note): readonly Token[] | undefined {
  const { title, value } = fields;
  if (!canGiveIdeas(note) || filingOf(note) || note.ideaUse === 'always') return undefined;
  if (has([...title, ...value], [...PRAISE, 'fact'])) return undefined;
  if (has(title, ['thing'])) return hasUnreadRemark(fields, note) ? title : undefined;
  return has(value, ['thing']) && hasUnreadHeading(fields) ? value : undefined;
}
