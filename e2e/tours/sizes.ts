import {
  buildBackNote,
  buildDrawer,
  buildOccasion,
  buildPostcard,
  getPostcardId,
} from '../../__tests__/support/builders';
import type {Tour} from './types';

const LONG_NOTE =
  'Posted from the end of the pier in a gale, and dried on a radiator. '
    .repeat(30)
    .slice(0, 2000);
const LONG_ENTRY = {
  postcardId: getPostcardId(10000),
  note: LONG_NOTE,
  favourite: true,
};

const LONGEST_TEXT_DRAWER = buildDrawer({
  postcards: [
    buildPostcard({
      catalogueNo: 10000,
      name: 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch station, Łódź 東京 📮',
      status: 'onDisplay',
      format: 'continental',
      noteCount: 999,
      note: LONG_NOTE,
    }),
  ],
  occasions: [
    buildOccasion({
      ...LONG_ENTRY,
      location: LONG_NOTE.slice(0, 120),
      temperatureC: -60,
      mood: 'nostalgic',
    }),
    buildOccasion({...LONG_ENTRY, at: '1899-10-16T12:00:00-08:00'}),
  ],
  backNotes: [
    buildBackNote({
      ...LONG_ENTRY,
      widthCm: 100,
      folds: 20,
      condition: 'damaged',
    }),
  ],
});

export const SIZE_TOURS: Tour[] = [
  {
    name: 'no records',
    run: async (app, inspectState) => {
      await app.launchEmptyApp();
      await inspectState('empty-home');
      await app.pressButtons(/^Drawer/);
      await inspectState('empty-drawer');
      await app.pressButtons('Back', /^Back Notes/);
      await inspectState('empty-back-notes');
      await app.pressButtons('Back', /^Yearbook/);
      await inspectState('empty-yearbook');
      await app.pressButtons('Back', /^Occasions/);
      await inspectState('empty-occasions');
      await app.pressButtons('Log occasion');
      await inspectState('empty-occasion-form');
    },
  },
  {
    name: 'one record',
    run: async (app, inspectState) => {
      await app.launchWithDrawer(buildDrawer());
      await inspectState('one-record-home');
      await app.pressButtons(/^Drawer/);
      await inspectState('one-record-drawer');
      await app.pressButtons(/^PC-0001/);
      await inspectState('one-record-detail');
      await app.page.clock.setSystemTime('2027-12-01T09:00:00-08:00');
      await app.launchApp();
      await app.scrollToText(/Make a backup/);
      await inspectState('one-record-export-overdue');
    },
  },
  {
    name: 'longest text',
    run: async (app, inspectState) => {
      await app.launchWithDrawer(LONGEST_TEXT_DRAWER);
      await inspectState('longest-home');
      await app.pressButtons(/^Drawer/);
      await inspectState('longest-drawer');
      await app.pressButtons('Show as grid');
      await inspectState('longest-drawer-grid');
      await app.pressButtons(/^PC-10000/);
      await inspectState('longest-detail');
      await app.pressButtons('Delete');
      await inspectState('longest-delete');
      await app.pressButtons('Cancel', 'See all back notes');
      await inspectState('longest-back-notes');
      await app.pressButtons('Back', 'See all occasions');
      await inspectState('longest-occasions');
      await app.pressButtons(/^14 Oct 2027/);
      await inspectState('longest-occasion-form');
      await app.pressButtons('Cancel', 'Back', 'Back', 'Back', /^Yearbook/);
      await app.scrollToText('Top postcards');
      await inspectState('longest-yearbook');
    },
  },
];
