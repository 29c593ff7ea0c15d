import * as v from 'valibot';
import { COLLECTION_NAMES, EMPTY_DATA, LIST_NAMES, type Data } from '../domain/collections';
import { getLocalDay } from '../domain/day';
import { instantSchema } from '../domain/records';
import type { BackupContents } from '../domain/restore/planRestore';
import { preferencesSchema } from '../domain/settings';
import type { PickedFile } from '../services';
import { FORMAT_VERSION, toStoredRecord } from './format';
import { parseJson } from './json';
import { parseData } from './parseData';

const APP_MARK = 'saijai';
const MAX_FILE_BYTES = 10_000_000;
/** More than the size limit lets a phone store. */
const MAX_RECORD_COUNT = 50_000;

export type BackupProblem =
  'tooLarge' | 'tooManyRecords' | 'empty' | 'cutOff' | 'foreign' | 'newer' | 'unreadable';

export interface Backup {
  contents: BackupContents;
  savedAt: string | null;
  /** How many of the file's records and settings could not be read. */
  invalidCount: number;
}

const headerSchema = v.looseObject({
  app: v.literal(APP_MARK),
  version: v.pipe(v.number(), v.minValue(1)),
});

export const getBackupFileName = (now: Date): string => `saijai-backup-${getLocalDay(now)}.json`;

export function encodeBackup(data: Data, now: Date): string {
  const lists = {
    ...data,
    dates: data.dates.map((date) => ({ ...date, scheduledIds: undefined })),
  };
  const file = {
    app: APP_MARK,
    version: FORMAT_VERSION,
    savedAt: now.toISOString(),
    ...Object.fromEntries(LIST_NAMES.map((name) => [name, lists[name].map(toStoredRecord)])),
    settings: v.parse(preferencesSchema, data.settings),
  };
  // Tabs keep the backup of a full store under the limit that a restore accepts.
  return `${JSON.stringify(file, null, '\t')}\n`;
}

export function decodeBackup(text: string): Backup | BackupProblem {
  const file = parseJson(text);
  if (file === undefined) {
    const firstCharacter = text.trimStart().charAt(0);
    if (firstCharacter === '') return 'empty';
    return firstCharacter === '{' ? 'cutOff' : 'foreign';
  }
  if (!v.is(headerSchema, file)) return 'foreign';
  const { version } = file;
  if (version > FORMAT_VERSION) return 'newer';
  const listLengths = LIST_NAMES.map((name) => (Array.isArray(file[name]) ? file[name].length : 0));
  if (listLengths.reduce((sum, length) => sum + length) > MAX_RECORD_COUNT) return 'tooManyRecords';

  const { data, invalidCounts } = parseData(
    Object.fromEntries(
      COLLECTION_NAMES.map((name) => [name, { version, data: file[name] ?? EMPTY_DATA[name] }]),
    ),
  );
  return {
    savedAt: v.is(instantSchema, file.savedAt) ? file.savedAt : null,
    invalidCount: [...invalidCounts.values()].reduce((sum, count) => sum + count, 0),
    contents: {
      ...data,
      dates: data.dates.map((date) => ({ ...date, scheduledIds: [] })),
      settings: v.parse(preferencesSchema, data.settings),
    },
  };
}

export async function readBackup(file: PickedFile): Promise<Backup | BackupProblem> {
  try {
    return file.bytes > MAX_FILE_BYTES ? 'tooLarge' : decodeBackup(await file.text());
  } finally {
    file.release();
  }
}
