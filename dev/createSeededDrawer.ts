import dayjs from 'dayjs';
import {v4 as generateUuid} from 'uuid';
import {COLOUR_PRESETS} from '../src/domain/colours';
import * as enums from '../src/domain/enums';
import type {BackNote, Drawer, Occasion, Postcard} from '../src/domain/schemas';

const ENTRIES_PER_POSTCARD = 2;
const FIRST_POSTCARD_OCCASION_COUNT = 500;
const YEAR_COUNT = 40;
const MS_PER_YEAR = 365 * 24 * 60 * 60 * 1000;

const COLOURS = Object.values(COLOUR_PRESETS);

// prettier-ignore
const SUBJECTS = [
  'Harbour', 'Old bridge', 'Market square', 'Lighthouse', 'Rose garden', 'Pier',
  'Tram stop', 'Mountain hut', 'Kingfisher', 'Windmill', 'Bandstand', 'Viaduct',
  'Église Saint-Éloi', 'Marché de Noël', 'Großer Hafen', 'Plaça del Sol',
  '[Street scene]', 'Набережная', 'Старый маяк', '東京の桜', '港の灯り',
];

// prettier-ignore
const QUALIFIERS = [
  ' at dusk', ' in winter', ' from the hill', ' after rain', ' by moonlight',
  ' on market day', ', looking north', ', Łódź', ', São Luís', ', Tromsø',
  ', Zürich', ', Одеса', ' 🌊', '',
];

// prettier-ignore
const LOCATIONS = [
  'Kitchen table', 'Attic', 'Saturday market', 'Night train', 'Garden bench',
  'Post office', 'Library', 'Café de la Gare', 'Łódź Fabryczna', 'Дача',
  '京都駅', undefined,
];

const SENTENCES = [
  'One corner has gone soft.',
  'Found in a biscuit tin at the jumble sale.',
  'The stamp is stuck on upside down.',
  'Written in pencil, then again in ink.',
  'It took longer to get home than I did.',
  'Four glue marks from an old album.',
  'Read it aloud over breakfast.',
  'Sea flat, boat late, all well.',
  'Part of a series of twelve; three are still to find.',
  'The postmark is half a ring and cannot be read.',
  '“Joyeux Noël, à bientôt.”',
  'Pozdrowienia z Łodzi, pogoda piękna.',
  'Привет с моря, всё хорошо.',
  '桜がきれいです。',
  'Posted on the last day 📮',
];

/** A linear congruential generator: equal seeds give equal sequences. */
const createRandom = (seed: number) => {
  let state = seed % 2 ** 32;
  const getFraction = () => {
    state = (state * 1664525 + 1013904223) % 2 ** 32;
    return state / 2 ** 32;
  };
  const getInteger = (min: number, max: number) =>
    min + Math.floor(getFraction() * (max - min + 1));
  const getItem = <Item>(items: readonly Item[]) =>
    items[getInteger(0, items.length - 1)];
  return {getFraction, getInteger, getItem};
};

type Random = ReturnType<typeof createRandom>;

// Squaring the fraction puts more records in recent years.
const createPastDate = (random: Random): Date =>
  new Date(Date.now() - random.getFraction() ** 2 * YEAR_COUNT * MS_PER_YEAR);

const createCommonFields = (random: Random) => {
  const timestamp = createPastDate(random).toISOString();
  return {
    id: generateUuid({
      random: Uint8Array.from({length: 16}, () => random.getInteger(0, 255)),
    }),
    note: Array.from({length: random.getInteger(0, 7)}, () =>
      random.getItem(SENTENCES),
    ).join(' '),
    favourite: random.getFraction() < 0.1,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
};

const createName = (random: Random): string =>
  random.getItem(SUBJECTS) +
  random.getItem(QUALIFIERS) +
  (random.getFraction() < 0.6 ? ` #${random.getInteger(1, 120)}` : '');

const createPostcard = (random: Random, catalogueNo: number): Postcard => ({
  ...createCommonFields(random),
  catalogueNo,
  name: createName(random),
  paperStock: random.getItem(enums.PAPER_STOCKS),
  format: random.getItem(enums.FORMATS),
  status: random.getItem(enums.STATUSES),
  keptSinceYear: createPastDate(random).getFullYear(),
  colour: random.getItem(COLOURS),
  illustration: random.getItem(enums.ILLUSTRATIONS),
  noteCount: random.getInteger(0, 5),
  finish: random.getItem(enums.FINISHES),
});

const createEntryFields = (random: Random, postcard: Postcard) => ({
  ...createCommonFields(random),
  postcardId: postcard.id,
  at: dayjs(createPastDate(random)).format('YYYY-MM-DDTHH:mm:00Z'),
});

const createOccasion = (random: Random, postcard: Postcard): Occasion => ({
  ...createEntryFields(random, postcard),
  location: random.getItem(LOCATIONS),
  temperatureC:
    random.getFraction() < 0.5 ? random.getInteger(-20, 70) / 2 : undefined,
  keepMatch: random.getInteger(1, 10),
  backMatch: random.getInteger(1, 10),
  state: random.getItem(enums.OCCASION_STATES),
  noteCount: postcard.noteCount,
  finish: postcard.finish,
  mood: random.getItem(enums.MOODS),
});

const createBackNote = (random: Random, postcard: Postcard): BackNote => ({
  ...createEntryFields(random, postcard),
  type: random.getItem(enums.BACK_NOTE_TYPES),
  colour: random.getItem(COLOURS),
  condition: random.getItem(enums.CONDITIONS),
  widthCm: random.getInteger(15, 210) / 10,
  folds: random.getInteger(0, 3),
  interest: random.getInteger(1, 10),
});

interface SeedOptions {
  postcardCount: number;
  /** A non-negative integer. */
  seed: number;
}

/**
 * Builds a large drawer with dates relative to the clock. PC-0001 has 500
 * occasions, or a quarter of them when postcardCount is below 1,000.
 */
export const createSeededDrawer = ({
  postcardCount,
  seed,
}: SeedOptions): Drawer => {
  const random = createRandom(seed);
  const entryCount = postcardCount * ENTRIES_PER_POSTCARD;
  const postcards = Array.from({length: postcardCount}, (_, index) =>
    createPostcard(random, index + 1),
  );
  const [firstPostcard, ...otherPostcards] = postcards;
  const getOccasionPostcard = (index: number) =>
    index < Math.min(FIRST_POSTCARD_OCCASION_COUNT, entryCount / 4)
      ? firstPostcard
      : (random.getItem(otherPostcards) ?? firstPostcard);

  return {
    settings: {
      reminderOn: false,
      reminderTime: '08:00',
      tempUnit: 'C',
      isDemo: false,
      nextCatalogueNo: postcardCount + 1,
    },
    postcards,
    occasions: Array.from({length: entryCount}, (_, index) =>
      createOccasion(random, getOccasionPostcard(index)),
    ),
    backNotes: Array.from({length: entryCount}, () =>
      createBackNote(random, random.getItem(postcards)),
    ),
  };
};
