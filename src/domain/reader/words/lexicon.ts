import type { Topic } from '../kinds';
import { memoize } from '../memoize';
import * as en from './en';
import {
  expandEntry,
  splitEntries,
  type CueLists,
  type GrammarLists,
  type TopicLists,
  type WordList,
} from './lists';
import * as th from './th';
import { getKey } from './units';

export type ListedRole = keyof CueLists | keyof GrammarLists | 'condition' | 'label' | 'thing';

export interface Word {
  /** As its list spells it. */
  spelling: string;
  role: ListedRole;
  topic?: Topic;
  /** The English article or Thai verb that it needs in a sentence. */
  prefix?: string;
  /** The key of the word that this is another name for. */
  synonym?: string;
  /** The keys of the words that this is a variety of or contains. */
  parents?: string[];
  /** The keys of the groups that list it. */
  groups: string[];
}

interface Source {
  list: WordList;
  role: ListedRole;
  topic?: Topic;
  group?: string;
  condition?: string;
}

interface Entry {
  text: string;
  prefix?: string;
  source: Source;
}

/** The words whose keys start with the same letters. */
interface Bucket {
  words: Map<string, Word>;
  /** The keys that a longer word starts with. */
  partialKeys: Set<string>;
}

const PREFIX = /^(?:a|the|เล่น|ทำ|ดู|ตี|ไป|ร้อง|ขี่|เต้น)(?= )/;

const getTopicSources = (lists: TopicLists, role: ListedRole): Source[] =>
  Object.entries(lists).map(([topic, list]) => ({ list, role, topic: topic as Topic }));

/** Both languages share one lexicon, since a note can mix them. A word keeps its first role. */
function getSources(): Source[] {
  return [en, th].flatMap(({ conditions, cues, grammar, labels, things, groups }) => [
    ...Object.entries(conditions).map(([condition, list]): Source => ({
      list,
      role: 'condition',
      condition,
    })),
    ...Object.entries({ ...cues, ...grammar }).map(([role, list]) => ({
      list,
      role: role as ListedRole,
    })),
    ...getTopicSources(labels, 'label'),
    ...things.flatMap((lists) => getTopicSources(lists, 'thing')),
    ...groups.flatMap((lists) =>
      Object.entries(lists).map(([group, list]): Source => ({ list, role: 'thing', group })),
    ),
  ]);
}

/** The first two letters, which are the same in a list's spelling and in its key. */
function getBucketId(text: string): string {
  const id = text.slice(0, 2).toLowerCase();
  return id[1] === ' ' ? id.charAt(0) + text.charAt(2).toLowerCase() : id;
}

function buildIndex(): Map<string, Entry[]> {
  const entriesByBucket = new Map<string, Entry[]>();
  const addEntry = (entry: Entry): void => {
    const id = getBucketId(entry.text);
    const entries = entriesByBucket.get(id);
    if (entries) entries.push(entry);
    else entriesByBucket.set(id, [entry]);
  };
  for (const source of getSources()) {
    for (const entry of splitEntries(source.list)) {
      const prefix = source.topic && PREFIX.exec(entry)?.[0];
      const text = prefix ? entry.slice(prefix.length + 1) : entry;
      // Only alternatives among the first letters need expanding to select a bucket.
      if (text.lastIndexOf('(', 2) < 0) addEntry({ text, prefix, source });
      else for (const phrase of expandEntry(text)) addEntry({ text: phrase, prefix, source });
    }
  }
  return entriesByBucket;
}

const getConceptKey = memoize(getKey);

function addWord(bucket: Bucket, phrase: string, { prefix, source }: Entry): void {
  const { role, topic, group, condition } = source;
  const [spelling = '', target = ''] = phrase.split(/[=<]/);
  const key = getKey(spelling);
  const synonym = phrase.includes('=') ? getConceptKey(target) : condition;
  const parents = phrase.includes('<')
    ? target.split('+').map((parent) => getConceptKey(parent))
    : undefined;
  const word = bucket.words.get(key) ?? {
    spelling,
    role,
    topic,
    prefix,
    synonym,
    parents,
    groups: [],
  };
  bucket.words.set(key, word);
  if (group) word.groups.push(getConceptKey(group));
  for (let end = key.indexOf(' '); end > 0; end = key.indexOf(' ', end + 1)) {
    bucket.partialKeys.add(key.slice(0, end));
  }
}

let index: Map<string, Entry[]> | undefined;

/** Computing keys is the costly step, so it is done per bucket and on first use. */
const getBucket = memoize((id): Bucket => {
  index ??= buildIndex();
  const bucket: Bucket = { words: new Map(), partialKeys: new Set() };
  for (const entry of index.get(id) ?? []) {
    for (const phrase of expandEntry(entry.text)) addWord(bucket, phrase, entry);
  }
  return bucket;
});

export const findWord = (key: string): Word | undefined =>
  getBucket(getBucketId(key)).words.get(key);

/** Whether a longer word can start with `key`. One letter is too short to select a bucket. */
export const isPartialKey = (key: string): boolean =>
  key.length === 1 || getBucket(getBucketId(key)).partialKeys.has(key);
