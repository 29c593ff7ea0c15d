import { buildLists, COLLECTIONS, type ListName, type Lists, type Records } from '../collections';
import type { Day } from '../day';
import { collectIds, indexById, mapChanged, type Identified } from '../lists';
import type { ImportantDate, Note, Notebook } from '../records';
import { listDifferingFields, matchRecords } from './matchRecords';

export interface RestoreChoices {
  /** Ids, in the file, of people to keep apart from the person of the same name on the phone. */
  separateNotebookIds: ReadonlySet<string>;
  /** Keys of the conflicts in which the file's version replaces the phone's. */
  fileVersionKeys: ReadonlySet<string>;
}

/** Two versions of one record. Both have the phone's ids. */
export interface Conflict<Name extends ListName = ListName> {
  key: string;
  listName: Name;
  phoneRecord: Records[Name];
  fileRecord: Records[Name];
  fields: string[];
}

export interface MergeResult {
  lists: Lists;
  conflicts: Conflict[];
  /** People in the file who match a different notebook on the phone. */
  namesakes: Notebook[];
  /** For each list, the phone's id of every matched record, by its id in the file. */
  idMaps: Map<ListName, Map<unknown, string>>;
}

/** Also matches a person who was joined and then renamed, through the records that both hold. */
function matchNotebooks(phone: Lists, file: Lists, today: Day): Map<string, Notebook> {
  const matches = matchRecords(phone.notebooks, file.notebooks, COLLECTIONS.notebooks, today);
  const notebooksById = indexById(phone.notebooks);
  const fileNotebookIds = collectIds(file.notebooks);
  for (const name of ['dates', 'notes'] as const) {
    const phoneRecords = indexById<ImportantDate | Note>(phone[name]);
    for (const { id, notebookId, title } of file[name]) {
      const shared = phoneRecords.get(id);
      const owner = shared?.title === title && notebooksById.get(shared.notebookId);
      if (owner && !notebooksById.has(notebookId) && !fileNotebookIds.has(owner.id))
        matches.set(notebookId, owner);
    }
  }
  return matches;
}

const isPlaceholder = (record: Identified): boolean =>
  'recovered' in record && record.recovered === true;

/** Adds the records that the phone lacks, and replaces only those named in `choices`. */
export function mergeLists(
  phone: Lists,
  file: Lists,
  choices: RestoreChoices,
  today: Day,
): MergeResult {
  const conflicts: Conflict[] = [];
  const idMaps: MergeResult['idMaps'] = new Map();

  const notebookMatches = matchNotebooks(phone, file, today);
  const namesakes = file.notebooks.filter(({ id }) => (notebookMatches.get(id)?.id ?? id) !== id);
  for (const { id } of namesakes)
    if (choices.separateNotebookIds.has(id)) notebookMatches.delete(id);
  const knownMatches: { [Name in ListName]?: Map<string, Records[Name]> } = {
    notebooks: notebookMatches,
  };

  function mergeList<Name extends ListName>(listName: Name): readonly Records[Name][] {
    const collection = COLLECTIONS[listName];
    const remapParents = (record: Records[Name]): Records[Name] =>
      collection.foreignKeys.reduce((remapped, { field, parent }) => {
        const parentId = idMaps.get(parent)?.get(record[field]) ?? record[field];
        return parentId === record[field] ? remapped : { ...remapped, [field]: parentId };
      }, record);
    // A record on the phone holds a file id if its parent was lost and has been entered again.
    const phoneRecords = mapChanged<Records[Name]>(phone[listName], remapParents);
    const fileRecords = mapChanged<Records[Name]>(file[listName], remapParents);
    const matches =
      knownMatches[listName] ?? matchRecords(phoneRecords, fileRecords, collection, today);
    idMaps.set(listName, new Map([...matches].map(([fileId, { id }]) => [fileId, id])));

    const replacements = new Map<string, Records[Name]>();
    for (const record of fileRecords) {
      const phoneRecord = matches.get(record.id);
      if (!phoneRecord || isPlaceholder(record)) continue;
      const fileRecord = { ...record, id: phoneRecord.id };
      const key = `${listName} ${record.id}`;
      const fields = listDifferingFields(phoneRecord, fileRecord, collection).map(String);
      const isConflict = fields.length > 0 && !isPlaceholder(phoneRecord);
      if (isConflict) conflicts.push({ key, listName, phoneRecord, fileRecord, fields });
      if (isConflict ? choices.fileVersionKeys.has(key) : isPlaceholder(phoneRecord))
        replacements.set(phoneRecord.id, fileRecord);
    }

    const kept = mapChanged(phoneRecords, (record) => replacements.get(record.id) ?? record);
    const added = fileRecords.filter(({ id }) => !matches.has(id));
    return added.length === 0 ? kept : [...kept, ...added];
  }

  return { lists: buildLists(mergeList), conflicts, namesakes, idMaps };
}
