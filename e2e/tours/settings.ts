import {
  buildDrawer,
  buildDrawerJson,
  buildOccasion,
} from '../../__tests__/support/builders';
import type {Tour} from './types';

const CATALOGUE_CSV = `Title;Year;Status;Colour;Box;Publisher
Harbour at dusk;circa 1998;On display;Sea blue;A1;Quayside Press
Clock tower in snow;1974;Lent;Plum;A1;
;1980;;;A2;
Ferry landing;unknown;framed;Sage;B4;Quayside Press
Bandstand;3001;;;B4;
Lido steps;1962;;turquoise;B5;
`;

export const SETTINGS_TOURS: Tour[] = [
  {
    name: 'settings',
    run: async (app, inspectState) => {
      await app.launchApp();
      await app.pressButtons('Settings');
      await app.pressControl('switch', 'Morning reminder');
      await inspectState('settings');
      await app.chooseFile(/^Restore JSON/, 'drawer.json', buildDrawerJson());
      await inspectState('settings-restore');
      await app.pressButtons('Cancel');
      await app.chooseFile(
        /^Restore JSON/,
        'drawer.json',
        buildDrawerJson(
          buildDrawer({occasions: [buildOccasion({keepMatch: 14})]}),
        ),
      );
      await inspectState('settings-restore-error');
      await app.pressButtons('OK');
      await app.getControl('button', 'OK').waitFor({state: 'hidden'});
      await app.scrollToText('Start over');
      await inspectState('settings-bottom');
      await app.pressButtons('Reset to demo');
      await inspectState('settings-reset');
      await app.pressButtons('Cancel', 'Erase all');
      await inspectState('settings-erase');
    },
  },
  {
    name: 'import',
    run: async (app, inspectState) => {
      await app.launchApp();
      await app.pressButtons('Settings', /^Import from a spreadsheet/);
      await inspectState('import');
      await app.chooseFile(
        'Choose a file',
        'cards.csv',
        'name,year\n"Pier,1998\n',
      );
      await inspectState('import-error');
      await app.pressButtons('OK');
      await app.chooseFile('Choose a file', 'shoebox.csv', CATALOGUE_CSV);
      await inspectState('import-review');
      await app.scrollToText('Year for rows without one');
      await inspectState('import-review-cards');
      await app.scrollToText('Skipped and adjusted rows');
      await inspectState('import-review-rows');
      await app.pressButtons(/^See all/);
      await inspectState('import-review-all-rows');
      await app.pressButtons('Close');
      await app.getControl('combobox', 'Name').selectOption('No column');
      await app.scrollToText('shoebox.csv');
      await inspectState('import-review-no-name');
    },
  },
];
