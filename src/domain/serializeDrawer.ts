import {SCHEMA_VERSION, type Drawer} from './schemas';

const RECORDS_PER_CHUNK = 250;

/** Yields a DrawerFile as JSON in chunks, so that no step blocks the UI for long. */
export function* serializeDrawer(
  drawer: Drawer,
  exportedAt: string,
): Generator<string> {
  const header = {
    schemaVersion: SCHEMA_VERSION,
    exportedAt,
    settings: drawer.settings,
  };
  let pendingText = JSON.stringify(header).slice(0, -1);

  for (const key of ['postcards', 'occasions', 'backNotes'] as const) {
    const records = drawer[key];
    pendingText += `,"${key}":[`;
    for (let start = 0; start < records.length; start += RECORDS_PER_CHUNK) {
      const array = JSON.stringify(
        records.slice(start, start + RECORDS_PER_CHUNK),
      );
      yield pendingText + (start > 0 ? ',' : '') + array.slice(1, -1);
      pendingText = '';
    }
    pendingText += ']';
  }
  yield `${pendingText}}`;
}
