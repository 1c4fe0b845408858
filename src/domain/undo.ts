import {isEqual, pick} from 'es-toolkit';
import type {UnnumberedPostcard} from './drawer';
import {collectIds, indexPostcards} from './records';
import type {Drawer, Entry, Postcard, RecordSet} from './schemas';

export type BulkChanges = Partial<Pick<Postcard, 'status' | 'favourite'>>;

interface BulkUpdate {
  type: 'bulkUpdate';
  previous: Postcard[];
  changes: BulkChanges;
  updatedAt: string;
}

export type UndoableChange =
  | {type: 'deletion'; records: RecordSet}
  | {type: 'import'; postcards: UnnumberedPostcard[]}
  | BulkUpdate;

const undoDeletion = (drawer: Drawer, records: RecordSet): Drawer => {
  const postcards = drawer.postcards.concat(records.postcards);
  const postcardIds = collectIds(postcards);
  const hasPostcard = (entry: Entry) => postcardIds.has(entry.postcardId);
  return {
    ...drawer,
    postcards,
    occasions: drawer.occasions.concat(records.occasions.filter(hasPostcard)),
    backNotes: drawer.backNotes.concat(records.backNotes.filter(hasPostcard)),
  };
};

const undoBulkUpdate = (
  drawer: Drawer,
  {previous, changes, updatedAt}: BulkUpdate,
): Drawer => {
  const previousIndex = indexPostcards(previous);
  const changedFields = Object.keys(changes) as (keyof BulkChanges)[];

  const revertPostcard = (current: Postcard): Postcard => {
    const original = previousIndex.get(current.id);
    if (!original || !isEqual(pick(current, changedFields), changes)) {
      return current;
    }
    const isEditedSince = current.updatedAt !== updatedAt;
    return {
      ...current,
      ...pick(original, changedFields),
      updatedAt: isEditedSince ? current.updatedAt : original.updatedAt,
    };
  };

  return {...drawer, postcards: drawer.postcards.map(revertPostcard)};
};

const undoImport = (drawer: Drawer, imported: UnnumberedPostcard[]): Drawer => {
  const importedAtById = new Map(
    imported.map(({id, updatedAt}) => [id, updatedAt]),
  );
  const linkedIds = new Set(
    [...drawer.occasions, ...drawer.backNotes].map(entry => entry.postcardId),
  );
  const isUnusedImport = ({id, updatedAt}: Postcard) =>
    importedAtById.get(id) === updatedAt && !linkedIds.has(id);
  return {
    ...drawer,
    postcards: drawer.postcards.filter(postcard => !isUnusedImport(postcard)),
  };
};

/** Never reverts an edit made after change, and never creates an orphan. */
export const undoChange = (drawer: Drawer, change: UndoableChange): Drawer => {
  switch (change.type) {
    case 'deletion':
      return undoDeletion(drawer, change.records);
    case 'bulkUpdate':
      return undoBulkUpdate(drawer, change);
    case 'import':
      return undoImport(drawer, change.postcards);
  }
};
