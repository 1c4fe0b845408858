import {fireEvent, screen} from '@testing-library/react-native';
import {
  doubleTapButton,
  enterText,
  getButton,
  pressButton,
  pressCheckbox,
  selectValue,
} from '../support/actions';
import {buildDrawer, buildPostcard} from '../support/builders';
import {listCatalogueLabels} from '../support/queries';
import {advanceTime, readSavedDrawer, renderApp} from '../support/renderApp';

const CSV = [
  'Title,Year,Status,Box',
  'Old pier,circa 1998,On display,A1',
  'Harbour at dusk,,framed,A2',
  ',2001,Lent,A3',
].join('\n');

let services;

const getImportedPostcards = () => readSavedDrawer(services).postcards.slice(1);

const pickSpreadsheetFile = async (bytes: string) => {
  services.documentPicker.selectBinaryFile('cards.csv', bytes);
  await pressButton(/^Import from a spreadsheet/);
  await pressButton('Choose a file');
};

describe('from Settings', () => {
  beforeEach(async () => {
    services = await renderApp({drawer: buildDrawer()});
    await pressButton('Settings');
  });

  it.each([
    [
      'a file that is not UTF-8',
      'Name\nNo\xEBl',
      /save it as “CSV UTF-8” and choose/,
    ],
    [
      'an .xlsx file',
      'PK\x03\x04\x14\x00',
      /save it as “CSV UTF-8” and choose/,
    ],
    [
      'an unclosed quote',
      'Name\nBridge\n"Old pier',
      /^Row 3 has a quotation mark/,
    ],
    [
      'too many rows',
      `Name${'\nBridge'.repeat(20_001)}`,
      /more than 20,000 rows/,
    ],
  ])('rejects %s', async (_, bytes, expectedMessage) => {
    await pickSpreadsheetFile(bytes);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('shows progress on a long file', async () => {
    await pickSpreadsheetFile(`Name${'\nBridge'.repeat(1000)}`);
    fireEvent.press(getButton('Import 1,000 postcards'));

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({now: 50});
    await advanceTime();
  });

  it('is cancelled by "Choose another file" while it runs', async () => {
    await pickSpreadsheetFile(`Name${'\nBridge'.repeat(1000)}`);
    fireEvent.press(getButton('Import 1,000 postcards'));
    fireEvent.press(getButton('Choose another file'));
    await advanceTime();

    expect(getImportedPostcards()).toHaveLength(0);
  });

  it('uses the top row as headings on request', async () => {
    await pickSpreadsheetFile('Meine Karten\nTitel;Ort\nHafen;Kiel\nDom;Ulm');
    await pressButton('Use the top row as headings');

    expect(getButton('Name: Titel')).toBeOnTheScreen();
    expect(getButton('Import 2 postcards')).toBeOnTheScreen();
  });

  it('imports a row that was mistaken for headings on request', async () => {
    await pickSpreadsheetFile('Pier,wartime\nBridge,1950\nMill,1960');
    await pressButton('Treat the headings as a card');

    expect(getButton('Import 3 postcards')).toBeOnTheScreen();
  });

  describe('the review', () => {
    beforeEach(() => pickSpreadsheetFile(CSV));

    it('suggests columns from the headings', () => {
      expect(getButton('Name: Title')).toBeOnTheScreen();
      expect(getButton('Kept since: Year')).toBeOnTheScreen();
    });

    it('counts the rows to add, adjust and skip', () => {
      expect(screen.getByLabelText('2 to add')).toBeOnTheScreen();
      expect(screen.getByLabelText('1 adjusted')).toBeOnTheScreen();
      expect(screen.getByLabelText('1 skipped')).toBeOnTheScreen();
    });

    it('gives the number and reason of a skipped row', () => {
      expect(screen.getByText('Row 4')).toBeOnTheScreen();
      expect(screen.getByText(/^The row has no name/)).toBeOnTheScreen();
    });

    it('says that a name is already in the drawer', () => {
      expect(
        screen.getByText(/^1 row has a name that is already in your drawer/),
      ).toBeOnTheScreen();
    });

    it('blocks the import while no column feeds the name', async () => {
      await selectValue('Name', 'none');

      expect(getButton('Import 0 postcards')).toBeDisabled();
    });

    it('appends the postcards with the next numbers', async () => {
      await pressButton('Import 2 postcards');

      expect(readSavedDrawer(services).postcards).toMatchObject([
        buildPostcard(),
        {
          catalogueNo: 2,
          name: 'Old pier',
          keptSinceYear: 1998,
          status: 'onDisplay',
        },
        {catalogueNo: 3, name: 'Harbour at dusk', note: 'Status: framed'},
      ]);
    });

    it('imports once on a double tap', async () => {
      await doubleTapButton('Import 2 postcards');

      expect(getImportedPostcards()).toHaveLength(2);
    });

    it('follows a changed mapping', async () => {
      await selectValue('Name', '3');
      await pressButton('Import 3 postcards');

      expect(getImportedPostcards()).toMatchObject([
        {name: 'A1'},
        {name: 'A2'},
        {name: 'A3'},
      ]);
    });

    it('gives the fallback year to rows without one', async () => {
      await enterText('Year for rows without one', '1975');
      await pressButton('Import 2 postcards');

      expect(getImportedPostcards()).toMatchObject([
        {keptSinceYear: 1998},
        {keptSinceYear: 1975},
      ]);
    });

    it('keeps a ticked column in the note', async () => {
      await pressCheckbox('Box');
      await pressButton('Import 2 postcards');

      expect(getImportedPostcards()[0].note).toBe('Box: A1');
    });
  });

  describe('Undo', () => {
    beforeEach(async () => {
      await pickSpreadsheetFile(CSV);
      await pressButton('Import 2 postcards');
    });

    it('removes only the imported postcards', async () => {
      await pressButton('Undo');

      expect(listCatalogueLabels()).toEqual(['PC-0001']);
    });

    it('hides Undo while a form links to an imported postcard', async () => {
      await pressButton(/^PC-0002/);
      await pressButton('Log occasion');

      expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
    });

    it('hides Undo in selection mode', async () => {
      await pressButton('Select postcards');

      expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
    });
  });
});

describe('from the empty Drawer', () => {
  beforeEach(async () => {
    services = await renderApp({drawer: buildDrawer({postcards: []})});
    await pressButton(/^Drawer/);
    await pickSpreadsheetFile(CSV);
    await pressButton('Import 2 postcards');
  });

  it('returns to the Drawer that it started from', async () => {
    await pressButton('Back');

    expect(getButton('Drawer, 2 postcards')).toBeOnTheScreen();
  });
});
