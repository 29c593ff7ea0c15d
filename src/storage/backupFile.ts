import { z } from 'zod';
import { buildLists, type Data } from '../domain/data';
import { dayOf } from '../domain/day';
import type { BackupContents } from '../domain/merge';
import { preferencesSchema } from '../domain/records';
import type { PickedFile } from '../services';
import { FORMAT_VERSION, parseJson, salvageList, salvageSettings } from './format';

const APP_MARK = 'saijai';
const BACKUP_LIMIT_BYTES = 10_000_000;

export type BackupProblem = 'tooLarge' | 'empty' | 'cutOff' | 'foreign' | 'newer' | 'unreadable';

export interface Backup {
  contents: BackupContents;
  /** How many of the file's records could not be read. */
  lost: number;
}

const headerSchema = z
  .object({ app: z.literal(APP_MARK), version: z.number().min(1) })
  .passthrough();

export const backupFileName = (now: Date): string => `saijai-backup-${dayOf(now)}.json`;

export function encodeBackup(data: Data, now: Date): string {
  const file = {
    app: APP_MARK,
    version: FORMAT_VERSION,
    savedAt: now.toISOString(),
    ...buildLists((name) => data[name]),
    dates: data.dates.map((date) => ({ ...date, scheduledIds: undefined })),
    settings: preferencesSchema.parse(data.settings),
  };
  // Tabs keep the backup of a full store under the limit that a restore accepts.
  return `${JSON.stringify(file, null, '\t')}\n`;
}

export function decodeBackup(text: string): Backup | BackupProblem {
  const json = parseJson(text);
  if (json === undefined) {
    const opening = text.trimStart().charAt(0);
    if (opening === '') return 'empty';
    return opening === '{' ? 'cutOff' : 'foreign';
  }
  const file = headerSchema.safeParse(json).data;
  if (!file) return 'foreign';
  if (file.version > FORMAT_VERSION) return 'newer';

  const settings = salvageSettings(file.settings ?? {});
  let { lost } = settings;
  const lists = buildLists((name) => {
    const list = salvageList(name, file[name] ?? []);
    lost += list.lost;
    return list.value;
  });
  const dates = lists.dates.map((date) => ({ ...date, scheduledIds: [] }));
  return { contents: { ...lists, dates, settings: preferencesSchema.parse(settings.value) }, lost };
}

export async function readBackup(file: PickedFile): Promise<Backup | BackupProblem> {
  try {
    return file.bytes > BACKUP_LIMIT_BYTES ? 'tooLarge' : decodeBackup(await file.text());
  } finally {
    file.release();
  }
}
