import type { Topic } from '../kinds';
import { memoize } from '../memoize';
import * as en from './en';
import {
  expandList,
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
  for (const source of getSources()) {
    for (const phrase of expandList(source.list)) {
      const prefix = source.topic && PREFIX.exec(phrase)?.[0];
      const text = prefix ? phrase.slice(prefix.length + 1).trim() : phrase;
      const id = getBucketId(text);
      const entries = entriesByBucket.get(id);
      if (entries) entries.push({ text, prefix, source });
      else entriesByBucket.set(id, [{ text, prefix, source }]);
    }
  }
  return entriesByBucket;
}

let index: Map<string, Entry[]> | undefined;

/** Computing keys is the costly step, so it is done per bucket and on first use. */
const buildBucket = memoize((id): Bucket => {
  index ??= buildIndex();
  const bucket: Bucket = { words: new Map(), partialKeys: new Set() };
  for (const { text, prefix, source } of index.get(id) ?? []) {
    const { role, topic, group, condition } = source;
    const [spelling = '', target = ''] = text.split(/[=<]/);
    const key = getKey(spelling);
    const synonym = text.includes('=') ? getKey(target) : condition;
    const parents = text.includes('<') ? target.split('+').map(getKey) : undefined;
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
    if (group) word.groups.push(getKey(group));
    for (let end = key.indexOf(' '); end > 0; end = key.indexOf(' ', end + 1)) {
      bucket.partialKeys.add(key.slice(0, end));
    }
  }
  return bucket;
});

export const findWord = (key: string): Word | undefined =>
  buildBucket(getBucketId(key)).words.get(key);

/** Whether a longer word can start with `key`. One letter is too short to select a bucket. */
export const isPartialKey = (key: string): boolean =>
  key.length === 1 || buildBucket(getBucketId(key)).partialKeys.has(key);
