import {FieldError} from './drawerFileErrors';
import type {Drawer, Entry} from './schemas';

const collectUniqueValues = <Item, Field extends keyof Item & string>(
  records: Item[],
  field: Field,
  recordName: string,
): Set<Item[Field]> => {
  const values = new Set<Item[Field]>();
  records.forEach((record, index) => {
    values.add(record[field]);
    if (values.size <= index) {
      throw new FieldError({
        subject: `${recordName} ${index + 1}`,
        field,
        value: record[field],
        expected: `different for every ${recordName.toLowerCase()}`,
      });
    }
  });
  return values;
};

const assertEntryIntegrity = (
  entries: Entry[],
  postcardIds: Set<string>,
  recordName: string,
): void => {
  collectUniqueValues(entries, 'id', recordName);
  const orphanIndex = entries.findIndex(
    entry => !postcardIds.has(entry.postcardId),
  );
  if (orphanIndex >= 0) {
    throw new FieldError({
      subject: `${recordName} ${orphanIndex + 1}`,
      field: 'postcardId',
      value: entries[orphanIndex].postcardId,
      expected: 'the id of a postcard in the file',
    });
  }
};

/** Throws FieldError for the first violation of a rule that spans records. */
export const assertDrawerIntegrity = (drawer: Drawer): void => {
  const {postcards, occasions, backNotes, settings} = drawer;
  const postcardIds = collectUniqueValues(postcards, 'id', 'Postcard');
  collectUniqueValues(postcards, 'catalogueNo', 'Postcard');
  assertEntryIntegrity(occasions, postcardIds, 'Occasion');
  assertEntryIntegrity(backNotes, postcardIds, 'Back note');

  const maxCatalogueNo = postcards.reduce(
    (max, postcard) => Math.max(max, postcard.catalogueNo),
    0,
  );
  if (settings.nextCatalogueNo <= maxCatalogueNo) {
    throw new FieldError({
      subject: 'The file',
      field: 'settings.nextCatalogueNo',
      value: settings.nextCatalogueNo,
      expected: `above the highest catalogueNo, ${maxCatalogueNo}`,
    });
  }
};
