import {
  buildBackNote,
  buildDrawer,
  buildOccasion,
} from '../../__tests__/support/builders';
import type {Tour} from './types';

const MANY_COLOURED_NOTES = Array.from({length: 16}, (_, index) =>
  buildBackNote({colour: `#${index.toString(16).repeat(2)}6655`}),
);

export const YEARBOOK_TOURS: Tour[] = [
  {
    name: 'yearbook',
    run: async (app, inspectState) => {
      await app.launchApp();
      await app.pressButtons(/^Yearbook/);
      await inspectState('yearbook');
      await app.scrollToText('Average Keep match');
      await inspectState('yearbook-middle');
      await app.scrollToText('Favourite note');
      await inspectState('yearbook-bottom');
      await app.pressButtons(/^1, Harbour at dusk/);
      await inspectState('yearbook-top-postcard');
      await app.pressButtons('Back', /^August/);
      await inspectState('yearbook-month');
      await app.pressButtons('Back', /choose a year/);
      await inspectState('yearbook-years');
    },
  },
  {
    name: 'yearbook with only occasions',
    run: async (app, inspectState) => {
      await app.launchWithDrawer(
        buildDrawer({
          occasions: [buildOccasion({at: '2025-07-14T12:00:00-07:00'})],
        }),
      );
      await app.pressButtons(/^Yearbook/);
      await inspectState('yearbook-empty-year');
      await app.pressButtons('Go to 2025');
      await inspectState('yearbook-only-occasions');
      await app.scrollToText('Favourite note');
      await inspectState('yearbook-only-occasions-bottom');
    },
  },
  {
    name: 'yearbook with only back notes',
    run: async (app, inspectState) => {
      await app.launchWithDrawer(buildDrawer({backNotes: MANY_COLOURED_NOTES}));
      await app.pressButtons(/^Yearbook/);
      await inspectState('yearbook-only-back-notes');
      await app.pressButtons('See all 16 colours');
      await inspectState('yearbook-all-colours');
    },
  },
];
