import { grouped } from '../../lists';
import { THING_KINDS, type ThingKind } from '../kinds';
import { remembered } from '../remembered';
import { en } from './en';
import {
  entriesIn,
  phrasesIn,
  type RoleLists,
  type TraitLists,
  type WordList,
  type WordLists,
} from './lists';
import { th } from './th';
import { firstKeyOf, keyOf } from './units';

export type ListedRole = keyof RoleLists | 'label' | 'thing';

type Trait = keyof TraitLists | 'group';

/** The role of a word that has a trait and is in no other list. */
const ROLE_BY_TRAIT: Record<keyof TraitLists, ListedRole> = {
  letUp: 'dislike',
  extra: 'plain',
  omitter: 'dislike',
  heading: 'plain',
  varied: 'thing',
  occasion: 'fact',
  intensifier: 'dislike',
  leadIn: 'plain',
  prefix: 'filler',
  hedge: 'plain',
  pursuit: 'story',
  frequency: 'plain',
  sentenceMark: 'filler',
};

export interface Word {
  /** As its list spells it. */
  written: string;
  role: ListedRole;
  kind?: ThingKind;
  /** "a", "the" or "to". */
  marker?: string;
  /** The key of the word that this is another name for. */
  synonym?: string;
  /** The keys of the groups that list it. */
  groups: string[];
  traits: Trait[];
}

interface Source {
  list: WordList;
  role: ListedRole;
  kind?: ThingKind;
  group?: string;
  trait?: Trait;
}

interface Entry {
  text: string;
  marker?: string;
  source: Source;
}

/** The words that start with the same unit, by key. */
interface Shelf {
  words: Map<string, Word>;
  /** Keys that a longer word starts with. */
  openings: Set<string>;
}

/** All in one lexicon, since he may mix languages in a note. */
const LANGUAGES = [en, th];

/** In order of precedence: a word keeps the role that it is given first. */
function sourcesOf(lists: WordLists): Source[] {
  return [
    ...Object.entries(lists.roles).map(([role, list]): Source => ({
      list,
      role: role as ListedRole,
    })),
    ...THING_KINDS.map((kind): Source => ({ list: lists.labels[kind] ?? '', role: 'label', kind })),
    ...THING_KINDS.map((kind): Source => ({ list: lists.things[kind], role: 'thing', kind })),
    ...Object.entries(lists.groups).flatMap(([name, list]): Source[] => [
      { list: name, role: 'thing', trait: 'group' },
      { list, role: 'thing', group: keyOf(name) },
    ]),
    ...(Object.keys(ROLE_BY_TRAIT) as (keyof TraitLists)[]).map((trait): Source => ({
      list: lists.traits[trait],
      role: ROLE_BY_TRAIT[trait],
      trait,
    })),
  ];
}

function entriesOf(source: Source): Entry[] {
  return entriesIn(source.list).map((text) => {
    const marker = source.kind && /^(?:a|the|to)(?= )/.exec(text)?.[0];
    return { text: marker ? text.slice(marker.length + 1) : text, marker, source };
  });
}

function shelve(entries: readonly Entry[]): Shelf {
  const { words, openings }: Shelf = { words: new Map(), openings: new Set() };
  for (const { text, marker, source } of entries) {
    const { role, kind, group, trait } = source;
    const [pattern = '', otherName] = text.split('=');
    const synonym = otherName && keyOf(otherName);
    for (const written of phrasesIn(pattern)) {
      const key = keyOf(written);
      const word = words.get(key) ?? {
        written,
        role,
        kind,
        marker,
        synonym,
        groups: [],
        traits: [],
      };
      words.set(key, word);
      if (group) word.groups.push(group);
      if (trait) word.traits.push(trait);
      for (let end = key.indexOf(' '); end > 0; end = key.indexOf(' ', end + 1)) {
        openings.add(key.slice(0, end));
      }
    }
  }
  return { words, openings };
}

let index: Map<string, Entry[]> | undefined;

/** Made on first use: reading every list in full would hold up the first screen. */
export const shelfFor = remembered(new Map(), (firstKey: string): Shelf => {
  index ??= grouped(LANGUAGES.flatMap(sourcesOf).flatMap(entriesOf), ({ text }) =>
    firstKeyOf(text),
  );
  return shelve(index.get(firstKey) ?? []);
});

export const wordFor = (key: string): Word | undefined =>
  shelfFor(key.split(' ', 1).join()).words.get(key);

export const hasTrait = (word: Word | undefined, trait: Trait): boolean =>
  word?.traits.includes(trait) ?? false;

export const isLyric = (text: string): boolean =>
  LANGUAGES.some(({ lyrics }) => phrasesIn(lyrics).includes(text));

export const isLoanword = (text: string): boolean =>
  LANGUAGES.some(({ loanword }) => loanword.test(text));

export const roleByStem = (text: string): ListedRole | undefined =>
  (['harm', 'like'] as const).find((role) => LANGUAGES.some(({ stems }) => stems[role].test(text)));
