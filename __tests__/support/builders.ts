import type {
  BackNote,
  Drawer,
  Occasion,
  Postcard,
  RecordSet,
  Settings,
} from '../../src/domain/schemas';

const TIMESTAMPS = {
  createdAt: '2027-10-01T12:00:00.000Z',
  updatedAt: '2027-10-01T12:00:00.000Z',
};

let entryCount = 0;

/** The id that buildPostcard gives to the postcard with catalogueNo. */
export const getPostcardId = (catalogueNo: number) =>
  `00000000-0000-4000-8000-${String(catalogueNo).padStart(12, '0')}`;

export const buildPostcard = (overrides: Partial<Postcard> = {}): Postcard => ({
  id: getPostcardId(overrides.catalogueNo ?? 1),
  catalogueNo: 1,
  name: 'Harbour at dusk',
  paperStock: 'matte',
  format: 'standard',
  status: 'inDrawer',
  keptSinceYear: 1998,
  colour: '#3F6C8C',
  noteCount: 0,
  finish: 'plain',
  note: '',
  favourite: false,
  ...TIMESTAMPS,
  ...overrides,
});

const buildEntry = () => ({
  id: `entry-${++entryCount}`,
  postcardId: getPostcardId(1),
  at: '2027-10-14T18:40:00-07:00',
  note: '',
  favourite: false,
  ...TIMESTAMPS,
});

export const buildOccasion = (overrides: Partial<Occasion> = {}): Occasion => ({
  ...buildEntry(),
  keepMatch: 5,
  backMatch: 5,
  state: 'kept',
  noteCount: 0,
  finish: 'plain',
  mood: 'calm',
  ...overrides,
});

export const buildBackNote = (overrides: Partial<BackNote> = {}): BackNote => ({
  ...buildEntry(),
  type: 'message',
  colour: '#2B3A5C',
  condition: 'good',
  widthCm: 10,
  folds: 0,
  interest: 5,
  ...overrides,
});

/** Holds one postcard, PC-0001, unless postcards is given. */
export const buildDrawer = ({
  postcards = [buildPostcard()],
  occasions = [],
  backNotes = [],
  settings,
}: Partial<RecordSet> & {settings?: Partial<Settings>} = {}): Drawer => ({
  settings: {
    reminderOn: false,
    reminderTime: '08:00',
    tempUnit: 'C',
    isDemo: false,
    nextCatalogueNo:
      Math.max(0, ...postcards.map(postcard => postcard.catalogueNo)) + 1,
    ...settings,
  },
  postcards,
  occasions,
  backNotes,
});

export const buildDrawerJson = (drawer: object = buildDrawer()) =>
  JSON.stringify({
    schemaVersion: 1,
    exportedAt: '2027-10-02T19:00:00.000Z',
    ...drawer,
  });
