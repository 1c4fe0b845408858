import {screen} from '@testing-library/react-native';
import {
  doubleTapButton,
  enterText,
  pressButton,
  pressCheckbox,
  pressRadio,
  selectOption,
  selectValue,
} from '../support/actions';
import {buildDrawer, buildOccasion, buildPostcard} from '../support/builders';
import {getHeading, getLastFocusedLabel} from '../support/queries';
import {readSavedDrawer, renderApp} from '../support/renderApp';

let services;

const getSavedPostcards = () => readSavedDrawer(services).postcards;

const enterSharedFields = async () => {
  await enterText('Kept since', '1987');
  await selectValue('Status', 'lent');
  await selectValue('Format', 'square');
  await selectValue('Paper stock', 'linen');
  await selectValue('Finish', 'embossed');
};

const SHARED_FIELDS = {
  keptSinceYear: 1987,
  status: 'lent',
  format: 'square',
  paperStock: 'linen',
  finish: 'embossed',
} as const;

describe('a new postcard', () => {
  beforeEach(async () => {
    services = await renderApp({drawer: buildDrawer({postcards: []})});
    await pressButton('Add postcard');
    await enterText('Name', ' Old pier ');
  });

  it('needs only a name', async () => {
    await pressButton('Save');

    expect(getSavedPostcards()).toMatchObject([
      {
        name: 'Old pier',
        paperStock: 'matte',
        format: 'standard',
        status: 'inDrawer',
        keptSinceYear: 2027,
        finish: 'plain',
        noteCount: 0,
        colour: '#3F6C8C',
        favourite: false,
      },
    ]);
  });

  it('is saved once on a double tap', async () => {
    await doubleTapButton('Save');

    expect(getSavedPostcards()).toHaveLength(1);
  });

  it('does not reopen the form on Back from its detail', async () => {
    await pressButton('Save');
    await pressButton('Back');

    expect(getHeading('Your drawer')).toBeOnTheScreen();
  });

  it('takes a typed colour code', async () => {
    await pressRadio('Another colour');
    await enterText('Colour code', '#12ab9f');
    await pressButton('Save');

    expect(getSavedPostcards()).toMatchObject([{colour: '#12AB9F'}]);
  });

  it('rejects an invalid colour code', async () => {
    await pressRadio('Another colour');
    await enterText('Colour code', 'blue');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter a colour code such as #3F6C8C.',
    );
  });

  it('focuses the first invalid field', async () => {
    await enterText('Note count', '1000');
    await enterText('Kept since', '');
    await pressButton('Save');

    expect(getLastFocusedLabel()).toBe('Kept since');
  });

  it('removes an error once the field is corrected', async () => {
    await enterText('Kept since', '3000');
    await pressButton('Save');
    await enterText('Kept since', '2000');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  describe('"Save and add another"', () => {
    it('keeps the year, status, format, stock and finish', async () => {
      await enterSharedFields();
      await pressButton('Save and add another');
      await enterText('Name', 'New pier');
      await pressButton('Save');

      expect(getSavedPostcards()[1]).toMatchObject({
        ...SHARED_FIELDS,
        name: 'New pier',
        catalogueNo: 2,
      });
    });

    it('does not carry over the note or the star', async () => {
      await enterText('Note', 'Torn corner');
      await pressCheckbox('Favourite');
      await pressButton('Save and add another');
      await enterText('Name', 'New pier');
      await pressButton('Save');

      expect(getSavedPostcards()[1]).toMatchObject({
        note: '',
        favourite: false,
      });
    });

    it('confirms the number just filed', async () => {
      await pressButton('Save and add another');

      expect(screen.getByRole('alert')).toHaveTextContent('Filed as PC-0001');
    });

    it('focuses the emptied name', async () => {
      await pressButton('Save and add another');

      expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
      expect(getLastFocusedLabel()).toBe('Name');
    });

    it('leaves nothing to discard', async () => {
      await enterText('Kept since', '1987');
      await pressButton('Save and add another');
      await pressButton('Cancel');

      expect(getHeading('Your drawer')).toBeOnTheScreen();
    });

    it('saves once on a double tap', async () => {
      await doubleTapButton('Save and add another');

      expect(getSavedPostcards()).toHaveLength(1);
    });
  });
});

describe('an existing postcard', () => {
  const postcard = buildPostcard({
    paperStock: 'photo',
    format: 'oversize',
    status: 'sent',
    finish: 'glitter',
    colour: '#12AB9F',
    illustration: 'town',
    noteCount: 3,
    note: 'From the attic',
    favourite: true,
  });

  beforeEach(async () => {
    services = await renderApp({
      drawer: buildDrawer({
        postcards: [postcard],
        occasions: [buildOccasion()],
      }),
    });
    await pressButton(/^Drawer/);
    await pressButton(/^PC-0001/);
  });

  it('keeps every field when saved untouched', async () => {
    await pressButton('Edit');
    await pressButton('Save');

    expect(getHeading('Harbour at dusk')).toBeOnTheScreen();
    expect(getSavedPostcards()).toEqual([
      {...postcard, updatedAt: expect.any(String)},
    ]);
  });

  it('stores an edit of every field', async () => {
    await pressButton('Edit');
    await enterText('Name', 'Old pier');
    await enterSharedFields();
    await pressRadio('Brick');
    await selectOption(/Change picture/, 'Flowers');
    await pressButton('Increase note count');
    await enterText('Note', '');
    await pressCheckbox('Favourite');
    await pressButton('Save');

    expect(getSavedPostcards()).toEqual([
      {
        ...postcard,
        ...SHARED_FIELDS,
        name: 'Old pier',
        colour: '#B5533C',
        illustration: 'flowers',
        noteCount: 4,
        note: '',
        favourite: false,
        updatedAt: expect.stringMatching(/^2027-10-17T01:40/),
      },
    ]);
  });

  it('is duplicated with a new id and number', async () => {
    await pressButton('Duplicate');
    await pressButton('Save');

    const [original, duplicate] = getSavedPostcards();
    expect(original).toEqual(postcard);
    expect(duplicate).toEqual({
      ...postcard,
      id: expect.not.stringMatching(postcard.id),
      catalogueNo: 2,
      createdAt: expect.stringMatching(/^2027-10-17T01:40/),
      updatedAt: expect.stringMatching(/^2027-10-17T01:40/),
    });
  });

  it('does not leave its picture in the form after Duplicate and "Save and add another"', async () => {
    await pressButton('Duplicate');
    await pressButton('Save and add another');
    await pressButton(/Change picture/);

    expect(screen.getByRole('radio', {name: 'Town'})).not.toBeChecked();
  });

  it('is duplicated without its linked records', async () => {
    await pressButton('Duplicate');
    await pressButton('Save');

    expect(screen.getAllByText('None yet')).toHaveLength(2);
  });
});
