import type {Tour} from './types';

export const ENTRY_TOURS: Tour[] = [
  {
    name: 'occasion list',
    run: async (app, inspectState) => {
      await app.launchApp();
      await app.pressButtons(/^Occasions/);
      await inspectState('occasions');
      await app.swipeRowLeft(/Olive terraces/);
      await inspectState('occasions-swipe');
      await app.pressButtons('Delete');
      await inspectState('occasions-undo');
      await app.pressButtons('Undo');
      await app.enterQuery('zeppelin');
      await inspectState('occasions-no-matches');
      await app.pressButtons(
        'Show calendar',
        'Previous month',
        'Previous month',
      );
      await inspectState('occasions-calendar');
      await app.pressButtons('Previous month');
      await inspectState('occasions-calendar-empty-day');
    },
  },
  {
    name: 'occasion form',
    run: async (app, inspectState) => {
      await app.launchApp();
      await app.pressButtons('Log occasion');
      await app.enterText('Temperature', '99');
      await app.pressButtons('Save');
      await inspectState('occasion-form-errors');
      await app.pressButtons('Choose a postcard');
      await inspectState('occasion-form-picker');
      await app.enterQuery('zeppelin');
      await inspectState('occasion-form-picker-no-matches');
      await app.enterQuery('7');
      await app.pressControl('radio', /PC-0007/);
      await app.enterText('Temperature', '20');
      await app.enterText('Location', 'K');
      await inspectState('occasion-form');
      await app.pressButtons(/^Date/);
      await inspectState('occasion-form-date');
      await app.pressButtons(/choose a year and month/);
      await inspectState('occasion-form-date-years');
      await app.pressControl('radio', '2019');
      await inspectState('occasion-form-date-months');
      await app.pressButtons('Close', /^Time/);
      await inspectState('occasion-form-time');
      await app.pressButtons('Done');
      await app.scrollToText('Mood');
      await inspectState('occasion-form-bottom');
    },
  },
  {
    name: 'back notes',
    run: async (app, inspectState) => {
      await app.launchApp();
      await app.pressButtons(/^Back Notes/);
      await inspectState('back-notes');
      await app.pressButtons('Show calendar');
      await inspectState('back-notes-calendar');
      await app.pressButtons(/Sea flat/);
      await inspectState('back-note-form');
      await app.enterText('Width in cm', '12.55');
      await app.enterText('Folds', '21');
      await app.scrollToText('Interest');
      await inspectState('back-note-form-bottom');
      await app.pressButtons('Save');
      await inspectState('back-note-form-errors');
    },
  },
];
