import {
  collectIds,
  EMPTY_RECORD_SET,
  getLinkedPostcard,
  indexPostcards,
} from './records';
import type {
  BackNote,
  Drawer,
  DrawerFile,
  Entry,
  Occasion,
  Postcard,
  RecordSet,
  Settings,
} from './schemas';

const DEFAULT_SETTINGS: Settings = {
  reminderOn: false,
  reminderTime: '08:00',
  tempUnit: 'C',
  isDemo: false,
  nextCatalogueNo: 1,
};

/** Keeps the preferences in settings and resets what describes the records. */
export const createEmptyDrawer = (settings = DEFAULT_SETTINGS): Drawer => ({
  ...EMPTY_RECORD_SET,
  settings: {
    ...settings,
    isDemo: false,
    nextCatalogueNo: 1,
    lastExportAt: undefined,
  },
});

export const extractDrawer = ({
  settings,
  postcards,
  occasions,
  backNotes,
}: DrawerFile): Drawer => ({settings, postcards, occasions, backNotes});

/** The backup itself is the latest export of the records in it. */
export const createRestoredDrawer = (backup: DrawerFile): Drawer => ({
  ...extractDrawer(backup),
  settings: {...backup.settings, lastExportAt: backup.exportedAt},
});

export const updateSettings = (
  drawer: Drawer,
  changes: Partial<Settings>,
): Drawer => ({
  ...drawer,
  settings: {...drawer.settings, ...changes},
});

const upsertEntry = <Item extends Entry>(
  postcards: Postcard[],
  entries: Item[],
  entry: Item,
): Item[] => {
  // Throws for an orphan, which would make the saved file invalid.
  getLinkedPostcard(indexPostcards(postcards), entry.postcardId);
  return entries.some(({id}) => id === entry.id)
    ? entries.map(current => (current.id === entry.id ? entry : current))
    : [...entries, entry];
};

export const upsertOccasion = (drawer: Drawer, occasion: Occasion): Drawer => ({
  ...drawer,
  occasions: upsertEntry(drawer.postcards, drawer.occasions, occasion),
});

export const upsertBackNote = (drawer: Drawer, backNote: BackNote): Drawer => ({
  ...drawer,
  backNotes: upsertEntry(drawer.postcards, drawer.backNotes, backNote),
});

export type UnnumberedPostcard = Omit<Postcard, 'catalogueNo'>;

/** Assigns the next catalogue numbers in order. */
export const appendPostcards = (
  drawer: Drawer,
  postcards: UnnumberedPostcard[],
): Drawer => {
  const {nextCatalogueNo} = drawer.settings;
  const numbered = postcards.map((postcard, index) => ({
    ...postcard,
    catalogueNo: nextCatalogueNo + index,
  }));
  return updateSettings(
    {...drawer, postcards: drawer.postcards.concat(numbered)},
    {nextCatalogueNo: nextCatalogueNo + postcards.length},
  );
};

interface PostcardUpdate {
  ids: string[];
  changes: Partial<Omit<Postcard, 'id' | 'catalogueNo' | 'createdAt'>>;
}

export const updatePostcards = (
  drawer: Drawer,
  {ids, changes}: PostcardUpdate,
): Drawer => {
  const idSet = new Set(ids);
  return {
    ...drawer,
    postcards: drawer.postcards.map(postcard =>
      idSet.has(postcard.id) ? {...postcard, ...changes} : postcard,
    ),
  };
};

const excludeRecords = <Item extends {id: string}>(
  records: Item[],
  excluded: Item[],
): Item[] => {
  const excludedIds = collectIds(excluded);
  return excludedIds.size === 0
    ? records
    : records.filter(({id}) => !excludedIds.has(id));
};

/** records must include every entry that links to one of its postcards. */
export const removeRecords = (drawer: Drawer, records: RecordSet): Drawer => ({
  ...drawer,
  postcards: excludeRecords(drawer.postcards, records.postcards),
  occasions: excludeRecords(drawer.occasions, records.occasions),
  backNotes: excludeRecords(drawer.backNotes, records.backNotes),
});

/** retainedPostcardId is the demo postcard that the first own entry links to. */
export const removeDemoRecords = (
  drawer: Drawer,
  {retainedPostcardId}: {retainedPostcardId?: string},
): Drawer => {
  const emptyDrawer = createEmptyDrawer(drawer.settings);
  const postcards = drawer.postcards.filter(
    ({id}) => id === retainedPostcardId,
  );
  return postcards.length === 0
    ? emptyDrawer
    : updateSettings(
        {...emptyDrawer, postcards},
        {nextCatalogueNo: drawer.settings.nextCatalogueNo},
      );
};
