import type { Topic } from '../kinds';
import { memoizeByKey } from '../memoize';
import * as en from './en';
import {
  expandEntry,
  splitEntries,
  type CueLists,
  type GrammarLists,
  type GroupLists,
  type Tag,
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
  tags: Tag[];
}

interface Source {
  list: WordList;
  role: ListedRole;
  topic?: Topic;
  group?: string;
  tag?: Tag;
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

const getGroupSources = (lists: GroupLists[], topic?: Topic): Source[] =>
  lists
    .flatMap((each) => Object.entries(each))
    .map(([group, list]) => ({ list, role: 'thing', topic, group }));

/** Both languages share one lexicon, since a note can mix them. A word keeps its first role. */
function getSources(): Source[] {
  return [en, th].flatMap(
    ({ conditions, cues, grammar, labels, things, edibleGroups, groups, tags }) => [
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
      // A word that is listed only in a food group is a food.
      ...getGroupSources(edibleGroups, 'food'),
      ...getGroupSources(groups),
      ...Object.entries(tags).map(([tag, list]): Source => ({
        list,
        role: 'thing',
        tag: tag as Tag,
      })),
    ],
  );
}

/** The first two letters, which are the same in a list's spelling and in its key. */
const getBucketId = (text: string): string =>
  text[1] === ' ' ? text.charAt(0) + text.charAt(2) : text.slice(0, 2);

function buildIndex(): Map<string, Entry[]> {
  const entriesByBucket = new Map<string, Entry[]>();
  const addEntry = (entry: Entry): void => {
    const id = getBucketId(entry.text).toLowerCase();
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

const getConceptKey = memoizeByKey(getKey);

function addWords({ words, partialKeys }: Bucket, { text, prefix, source }: Entry): void {
  const { role, topic, group, tag, condition } = source;
  const [definition = '', synonymName] = text.split('=');
  const [spellings = '', parentNames] = definition.split('<');
  const synonym = synonymName ? getConceptKey(synonymName) : condition;
  const parents = parentNames?.split('+').map(getConceptKey);
  for (const spelling of expandEntry(spellings)) {
    const key = getKey(spelling);
    const word = words.get(key) ?? {
      spelling,
      role,
      topic,
      prefix,
      synonym,
      parents,
      groups: [],
      tags: [],
    };
    words.set(key, word);
    if (group) word.groups.push(getConceptKey(group));
    if (tag) word.tags.push(tag);
    for (let end = key.indexOf(' '); end > 0; end = key.indexOf(' ', end + 1)) {
      partialKeys.add(key.slice(0, end));
    }
  }
}

let index: Map<string, Entry[]> | undefined;

/** Computing keys is the costly step, so it is done per bucket and on first use. */
const loadBucket = memoizeByKey((id): Bucket => {
  index ??= buildIndex();
  const bucket: Bucket = { words: new Map(), partialKeys: new Set() };
  for (const entry of index.get(id) ?? []) addWords(bucket, entry);
  return bucket;
});

export const getBucket = (key: string): Bucket => loadBucket(getBucketId(key));

export const findWord = (key: string): Word | undefined => getBucket(key).words.get(key);

/** The concepts that a row of a table such as `CONDITION_GROUPS` names. */
export const getListKeys = memoizeByKey((list): string[] => splitEntries(list).map(getConceptKey));
