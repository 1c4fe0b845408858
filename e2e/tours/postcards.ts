import type {Tour} from './types';

export const POSTCARD_TOURS: Tour[] = [
  {
    name: 'drawer',
    run: async (app, inspectState) => {
      await app.launchApp();
      await inspectState('home-demo');
      await app.pressButtons('Keep exploring');
      await inspectState('home');
      await app.pressButtons(/^Drawer/);
      await inspectState('drawer-list');
      await app.pressButtons(/^Sort by/);
      await inspectState('drawer-sort');
      await app.pressButtons('Close', 'Status');
      await inspectState('drawer-filter');
      await app.pressControl('radio', 'Lent');
      await inspectState('drawer-filtered');
      await app.enterQuery('zeppelin');
      await inspectState('drawer-no-matches');
      await app.pressButtons('Clear filters', 'Show as grid');
      await inspectState('drawer-grid');
    },
  },
  {
    name: 'selection',
    run: async (app, inspectState) => {
      await app.launchApp();
      await app.pressButtons(/^Drawer/, 'Select postcards');
      await inspectState('selection-empty');
      await app.pressControl('checkbox', /Harbour at dusk/);
      await app.pressControl('checkbox', /Île aux Cerises/);
      await inspectState('selection');
      await app.pressButtons('Set status');
      await inspectState('selection-status');
      await app.pressButtons('Close', 'Delete');
      await inspectState('selection-delete');
      await app.pressButtons('Delete all');
      await app.getControl('button', 'Undo').waitFor();
      await inspectState('selection-undo');
    },
  },
  {
    name: 'postcard detail',
    run: async (app, inspectState) => {
      await app.launchApp();
      await app.pressButtons(/^Drawer/, /Harbour at dusk/);
      await inspectState('postcard-detail');
      await app.scrollToText('Occasions');
      await inspectState('postcard-detail-entries');
      await app.pressButtons('Delete');
      await inspectState('postcard-delete');
      await app.pressButtons('Cancel', 'Duplicate', 'Save', 'Yes', 'Back');
      await inspectState('postcard-removed');
    },
  },
  {
    name: 'postcard form',
    run: async (app, inspectState) => {
      await app.launchApp();
      await app.pressButtons('Add postcard');
      await inspectState('postcard-form');
      await app.pressButtons(/Change picture/);
      await inspectState('postcard-form-pictures');
      await app.pressControl('radio', 'Flowers');
      await app.enterText('Kept since', '3000');
      await app.pressControl('radio', 'Another colour');
      await app.enterText('Colour code', 'teal');
      await app.pressButtons('Save');
      await inspectState('postcard-form-errors');
      await app.pressButtons('Cancel');
      await inspectState('postcard-form-discard');
      await app.pressButtons('Discard', 'Add postcard');
      await app.enterText('Name', 'Pier in winter');
      await app.pressButtons('Save and add another');
      await inspectState('postcard-form-remove-demo');
      await app.pressButtons('Keep');
      await app.getText('Filed as PC-0025').waitFor();
      await inspectState('postcard-form-filed');
    },
  },
];
