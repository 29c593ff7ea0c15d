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
  maxKeyLength: number;
}

const BUCKET_ID_LENGTH = 3;
/** Whether the first three letters are the same in the key, as they are not for "fries". */
const STARTS_LIKE_KEY = /^(?!..ies?\b)[a-zก-ๅ\u0E47-\u0E4C]{3}/i;
const PREFIX = /^(?:a|the|เล่น|ทำ|ดู|ตี|ไป|ร้อง|ขี่|เต้น)(?= )/;

const getTopicSources = (lists: TopicLists, role: ListedRole): Source[] =>
  Object.entries(lists).map(([topic, list]) => ({ list, role, topic: topic as Topic }));

const getGroupSources = (lists: GroupLists[], topic?: Topic): Source[] =>
  lists
    .flatMap((each) => Object.entries(each))
    .map(([group, list]) => ({ list, role: 'thing', topic, group: getKey(group) }));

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
        role: 'plain',
        tag: tag as Tag,
      })),
    ],
  );
}

function buildIndex(): Map<string, Entry[]> {
  const entriesByBucket = new Map<string, Entry[]>();
  const indexEntry = (start: string, entry: Entry): void => {
    const id = start.slice(0, BUCKET_ID_LENGTH).toLowerCase();
    const entries = entriesByBucket.get(id);
    if (entries) entries.push(entry);
    else entriesByBucket.set(id, [entry]);
  };
  for (const source of getSources()) {
    splitEntries(source.list).forEach((entry) => {
      const prefix = source.topic && PREFIX.exec(entry)?.[0];
      const text = prefix ? entry.slice(prefix.length + 1) : entry;
      for (const phrase of STARTS_LIKE_KEY.test(text) ? [text] : expandEntry(text)) {
        const start = STARTS_LIKE_KEY.test(phrase) ? phrase : getKey(phrase.replace(/[=<].*/, ''));
        indexEntry(start, { text: phrase, prefix, source });
      }
    });
  }
  return entriesByBucket;
}

const getConceptKey = memoizeByKey(getKey);

function addEntry(bucket: Bucket, { text, prefix, source }: Entry): void {
  const { role, topic, group, tag, condition } = source;
  const markIndex = Math.max(text.indexOf('='), text.indexOf('<'));
  const target = text.slice(markIndex + 1);
  const synonym = text[markIndex] === '=' ? getConceptKey(target) : condition;
  const parents = text[markIndex] === '<' ? target.split('+').map(getConceptKey) : undefined;
  expandEntry(markIndex < 0 ? text : text.slice(0, markIndex)).forEach((spelling) => {
    const key = getKey(spelling);
    const word = bucket.words.get(key) ?? {
      spelling,
      role,
      topic,
      prefix,
      synonym,
      parents,
      groups: [],
      tags: [],
    };
    if (group) word.groups.push(group);
    if (tag) word.tags.push(tag);
    bucket.words.set(key, word);
    bucket.maxKeyLength = Math.max(bucket.maxKeyLength, key.length);
  });
}

let index: Map<string, Entry[]> | undefined;

/** Computing keys is the costly step, so it is done per bucket and on first use. */
const loadBucket = memoizeByKey((id): Bucket => {
  index ??= buildIndex();
  const bucket: Bucket = { words: new Map(), maxKeyLength: 0 };
  for (const entry of index.get(id) ?? []) addEntry(bucket, entry);
  // A shorter id can start the keys of other buckets.
  if (id.length < BUCKET_ID_LENGTH) bucket.maxKeyLength = Infinity;
  return bucket;
});

export const getBucket = (key: string): Bucket => loadBucket(key.slice(0, BUCKET_ID_LENGTH));

export const findWord = (key: string): Word | undefined => getBucket(key).words.get(key);

/** The concepts that a row of a table such as `CONDITION_GROUPS` names. */
export const getListKeys = memoizeByKey((list): string[] => splitEntries(list).map(getConceptKey));
