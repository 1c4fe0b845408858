export const PAPER_STOCKS = [
  'matte',
  'glossy',
  'linen',
  'cardboard',
  'photo',
  'other',
] as const;
export const FORMATS = [
  'standard',
  'continental',
  'panoramic',
  'square',
  'oversize',
  'other',
] as const;
export const STATUSES = [
  'inDrawer',
  'onDisplay',
  'lent',
  'sent',
  'missing',
] as const;
export const FINISHES = [
  'plain',
  'embossed',
  'varnished',
  'glitter',
  'other',
] as const;
export const ILLUSTRATIONS = [
  'sea',
  'mountains',
  'countryside',
  'town',
  'flowers',
  'animal',
  'portrait',
  'plain',
] as const;
export const OCCASION_STATES = ['kept', 'open'] as const;
export const MOODS = [
  'calm',
  'happy',
  'nostalgic',
  'curious',
  'sad',
  'other',
] as const;
export const BACK_NOTE_TYPES = [
  'message',
  'address',
  'stamp',
  'postmark',
  'caption',
  'other',
] as const;
export const CONDITIONS = ['mint', 'good', 'worn', 'damaged'] as const;
export const TEMPERATURE_UNITS = ['C', 'F'] as const;
export const COLOR_SCHEMES = ['system', 'light', 'dark'] as const;
export const SORT_KEYS = [
  'name',
  'catalogueNo',
  'keptSinceYear',
  'updatedAt',
] as const;
export const SORT_DIRECTIONS = ['ascending', 'descending'] as const;
export const DRAWER_LAYOUTS = ['list', 'grid'] as const;

export type PaperStock = (typeof PAPER_STOCKS)[number];
export type Format = (typeof FORMATS)[number];
export type Status = (typeof STATUSES)[number];
export type Finish = (typeof FINISHES)[number];
export type Illustration = (typeof ILLUSTRATIONS)[number];
export type OccasionState = (typeof OCCASION_STATES)[number];
export type Mood = (typeof MOODS)[number];
export type BackNoteType = (typeof BACK_NOTE_TYPES)[number];
export type TemperatureUnit = (typeof TEMPERATURE_UNITS)[number];
export type SortKey = (typeof SORT_KEYS)[number];
export type SortDirection = (typeof SORT_DIRECTIONS)[number];
