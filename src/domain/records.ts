import {v4 as generateUuid} from 'uuid';
import {memoizeByIdentity} from '../utils/memoizeByIdentity';
import {COLOUR_PRESETS} from './colours';
import {getCurrentTimestamp} from './dates';
import {ILLUSTRATIONS, type Illustration} from './enums';
import type {
  Entry,
  Occasion,
  Postcard,
  PostcardInput,
  RecordSet,
} from './schemas';

export const EMPTY_RECORD_SET: RecordSet = {
  postcards: [],
  occasions: [],
  backNotes: [],
};

export const POSTCARD_DEFAULTS: Omit<PostcardInput, 'name' | 'keptSinceYear'> =
  {
    paperStock: 'matte',
    format: 'standard',
    status: 'inDrawer',
    colour: COLOUR_PRESETS['Sea blue'],
    noteCount: 0,
    finish: 'plain',
    note: '',
    favourite: false,
  };

const DEFAULT_ILLUSTRATIONS = ILLUSTRATIONS.filter(name => name !== 'plain');

interface RecordMetadata {
  id: string;
  createdAt: string;
  updatedAt: string;
}

/** Builds a new record from input, or the next version of existing. */
export const buildRecord = <Input>(
  input: Input,
  existing?: RecordMetadata,
): Input & RecordMetadata => {
  const now = getCurrentTimestamp();
  return {
    ...input,
    id: existing?.id ?? generateUuid(),
    createdAt: existing?.createdAt ?? now,
    updatedAt: now,
  };
};

export const isOccasion = (entry: Entry): entry is Occasion => 'mood' in entry;

export const getIllustration = ({
  illustration,
  catalogueNo,
}: Pick<Postcard, 'illustration' | 'catalogueNo'>): Illustration =>
  illustration ??
  DEFAULT_ILLUSTRATIONS[(catalogueNo - 1) % DEFAULT_ILLUSTRATIONS.length];

export type PostcardIndex = ReadonlyMap<string, Postcard>;

export const indexPostcards = memoizeByIdentity(
  (postcards: Postcard[]): PostcardIndex =>
    new Map(postcards.map(postcard => [postcard.id, postcard])),
);

/** For ids taken from entries, which are never orphans. */
export const getLinkedPostcard = (
  postcardIndex: PostcardIndex,
  postcardId: string,
): Postcard => {
  const postcard = postcardIndex.get(postcardId);
  if (!postcard) {
    throw new Error(`postcardId "${postcardId}" does not match any postcard`);
  }
  return postcard;
};

export const collectIds = (records: {id: string}[]): Set<string> =>
  new Set(records.map(record => record.id));

/** Returns the postcards with postcardIds and every entry that links to them. */
export const collectLinkedRecords = (
  records: RecordSet,
  postcardIds: ReadonlySet<string>,
): RecordSet => ({
  postcards: records.postcards.filter(({id}) => postcardIds.has(id)),
  occasions: records.occasions.filter(entry =>
    postcardIds.has(entry.postcardId),
  ),
  backNotes: records.backNotes.filter(entry =>
    postcardIds.has(entry.postcardId),
  ),
});
