import { THING_KINDS, type ThingKind } from '../kinds';
import { en } from './en';
import { phrasesIn, type RoleLists, type WordList } from './lists';
import { th } from './th';
import { keyOf } from './units';

export type ListedRole = keyof RoleLists | 'label' | 'thing';

export interface Word {
  /** As its list spells it. */
  written: string;
  role: ListedRole;
  kind?: ThingKind;
  /** "a", "the" or "to". */
  marker?: string;
  /** The key of the word that this is another name for. */
  synonym?: string;
}

/** The lists of every language in one, since he may mix languages in a note. */
interface Lexicon {
  words: Map<string, Word>;
  /** Keys that a longer word starts with. */
  openings: Set<string>;
  groups: Set<string>;
  groupsByMember: Map<string, string[]>;
  extras: Set<string>;
  sentenceMarks: Set<string>;
  letUps: Set<string>;
  lyrics: Set<string>;
}

const LANGUAGES = [en, th];
const THING_ENTRY = /^(?:(a|the|to) )?([^=]*)=?(.*)$/;
const OTHER_ENTRY = /^()([^=]*)=?(.*)$/;

const keysIn = (list: 'extras' | 'sentenceMarks' | 'letUps'): Set<string> =>
  new Set(LANGUAGES.flatMap((language) => phrasesIn(language[list]).map(keyOf)));

function build(): Lexicon {
  const built: Lexicon = {
    words: new Map(),
    openings: new Set(),
    groups: new Set(),
    groupsByMember: new Map(),
    extras: keysIn('extras'),
    sentenceMarks: keysIn('sentenceMarks'),
    letUps: keysIn('letUps'),
    lyrics: new Set(LANGUAGES.flatMap(({ lyrics }) => phrasesIn(lyrics))),
  };

  /** Returns the list's keys. A word keeps the role that it was given first. */
  const add = (list: WordList, role: ListedRole, kind?: ThingKind): string[] =>
    phrasesIn(list).map((entry) => {
      const [, marker, written = '', synonym] =
        (role === 'thing' ? THING_ENTRY : OTHER_ENTRY).exec(entry) ?? [];
      const key = keyOf(written);
      if (built.words.has(key)) return key;
      built.words.set(key, {
        written,
        role,
        kind,
        marker,
        synonym: synonym ? keyOf(synonym) : undefined,
      });
      for (let end = key.indexOf(' '); end > 0; end = key.indexOf(' ', end + 1)) {
        built.openings.add(key.slice(0, end));
      }
      return key;
    });

  for (const { roles, labels, things, groups, letUps } of LANGUAGES) {
    for (const [role, list] of Object.entries(roles)) add(list, role as keyof RoleLists);
    for (const kind of THING_KINDS) add(labels[kind] ?? '', 'label', kind);
    for (const kind of THING_KINDS) add(things[kind], 'thing', kind);
    add(letUps, 'dislike');
    for (const [name, members] of Object.entries(groups)) {
      const [group = ''] = add(name, 'thing');
      built.groups.add(group);
      for (const member of add(members, 'thing')) {
        built.groupsByMember.set(member, [...(built.groupsByMember.get(member) ?? []), group]);
      }
    }
  }
  return built;
}

let cached: Lexicon | undefined;

/** Built on first use, so that it does not delay the first screen. */
export const lexicon = (): Lexicon => (cached ??= build());

export const roleByStem = (text: string): ListedRole | undefined =>
  (['harm', 'like'] as const).find((role) => LANGUAGES.some(({ stems }) => stems[role].test(text)));
