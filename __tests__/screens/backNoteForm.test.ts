import {screen} from '@testing-library/react-native';
import {
  doubleTapButton,
  enterText,
  pressButton,
  pressCheckbox,
  pressRadio,
  selectOption,
  selectTime,
  selectValue,
  setSlider,
} from '../support/actions';
import {
  buildBackNote,
  buildDrawer,
  buildPostcard,
  getPostcardId,
} from '../support/builders';
import {getLastFocusedLabel} from '../support/queries';
import {readSavedDrawer, renderApp} from '../support/renderApp';

let services;

const getSavedBackNotes = () => readSavedDrawer(services).backNotes;

describe('a new back note', () => {
  beforeEach(async () => {
    services = await renderApp({drawer: buildDrawer()});
    await pressButton('Add back note');
  });

  it('needs only a width', async () => {
    await enterText('Width in cm', '12,5');
    await pressButton('Save');

    expect(getSavedBackNotes()).toMatchObject([
      {
        at: '2027-10-16T18:40:00-07:00',
        type: 'message',
        colour: '#2B3A5C',
        condition: 'good',
        widthCm: 12.5,
        folds: 0,
        interest: 5,
      },
    ]);
  });

  it('marks Interest as an own entry', () => {
    expect(screen.getByText('Your own number for this note')).toBeOnTheScreen();
  });

  it('rejects a blank width', async () => {
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter a width from 0.1 to 100 cm, with at most one decimal.',
    );
  });

  it('focuses the first invalid field', async () => {
    await enterText('Folds', '21');
    await pressButton('Save');

    expect(getLastFocusedLabel()).toBe('Width in cm');
  });

  it('is saved once on a double tap', async () => {
    await enterText('Width in cm', '9');
    await doubleTapButton('Save');

    expect(getSavedBackNotes()).toHaveLength(1);
  });
});

describe('an existing back note', () => {
  const backNote = buildBackNote({
    type: 'stamp',
    colour: '#12AB9F',
    condition: 'worn',
    widthCm: 2.3,
    folds: 2,
    interest: 8,
    note: 'Upside down',
    favourite: true,
  });

  beforeEach(async () => {
    services = await renderApp({
      drawer: buildDrawer({
        postcards: [buildPostcard(), buildPostcard({catalogueNo: 2})],
        backNotes: [backNote],
      }),
    });
    await pressButton(/^Back Notes/);
    await pressButton(/^Stamp, 14 Oct/);
  });

  it('keeps every field when saved untouched', async () => {
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Back note saved');
    expect(getSavedBackNotes()).toEqual([
      {...backNote, updatedAt: expect.any(String)},
    ]);
  });

  it('stores an edit of every field', async () => {
    await selectOption(/^Postcard: /, /^PC-0002/);
    await selectOption(/^Date: /, '3 October 2027');
    await selectTime('07:05');
    await selectValue('Type', 'postmark');
    await selectValue('Condition', 'mint');
    await enterText('Width in cm', '4.1');
    await pressButton('Increase folds');
    await enterText('Note', 'Smudged');
    await pressRadio('Sepia');
    await setSlider('Interest', 1);
    await pressCheckbox('Favourite');
    await pressButton('Save');

    expect(getSavedBackNotes()).toEqual([
      {
        id: backNote.id,
        postcardId: getPostcardId(2),
        at: '2027-10-03T07:05:00-07:00',
        type: 'postmark',
        condition: 'mint',
        widthCm: 4.1,
        folds: 3,
        note: 'Smudged',
        colour: '#8A6A4A',
        interest: 1,
        favourite: false,
        createdAt: '2027-10-01T12:00:00.000Z',
        updatedAt: expect.stringMatching(/^2027-10-17T01:40/),
      },
    ]);
  });
});
