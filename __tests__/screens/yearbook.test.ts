import {screen} from '@testing-library/react-native';
import {getButton, pressButton, pressCheckbox} from '../support/actions';
import {
  buildBackNote,
  buildDrawer,
  buildOccasion,
  buildPostcard,
  getPostcardId,
} from '../support/builders';
import {getHeading, listButtonLabels} from '../support/queries';
import {renderApp} from '../support/renderApp';

const LAST_YEAR = {at: '2026-10-14T18:40:00-07:00'};

describe('a year with records', () => {
  beforeEach(async () => {
    await renderApp({
      drawer: buildDrawer({
        postcards: [
          buildPostcard(),
          buildPostcard({catalogueNo: 2, name: 'Old pier', format: 'square'}),
        ],
        occasions: [
          buildOccasion(),
          buildOccasion(),
          buildOccasion({
            at: '2027-03-01T09:00:00-08:00',
            postcardId: getPostcardId(2),
          }),
          buildOccasion(LAST_YEAR),
        ],
        backNotes: [
          buildBackNote({type: 'stamp'}),
          buildBackNote({note: 'Home on Friday', favourite: true}),
          buildBackNote({type: 'stamp', ...LAST_YEAR}),
        ],
      }),
    });
    await pressButton(/^Yearbook/);
  });

  it.each(['Square, 50%', 'Ink blue, 2 notes', 'March, 1 occasion'])(
    'gives the chart figure "%s" as text',
    label => {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    },
  );

  it('labels both averages "your own notes"', () => {
    expect(screen.getAllByText('your own notes')).toHaveLength(2);
  });

  it('opens the occasions of a month', async () => {
    await pressButton('October, 2 occasions');

    expect(screen.getByText('2 occasions found')).toBeOnTheScreen();
  });

  it('opens the back notes of a type', async () => {
    await pressButton('Stamp, 1 note');

    expect(screen.getByText('1 note found')).toBeOnTheScreen();
  });

  it('opens the records of a top postcard', async () => {
    await pressButton('1, Harbour at dusk, 2 occasions, 2 back notes');

    expect(screen.getByText('2 occasions · 2 back notes')).toBeOnTheScreen();
    expect(listButtonLabels(/14 Oct/)).toHaveLength(4);
  });

  it('opens the favourite note', async () => {
    await pressButton(/^Favourite note/);

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Home on Friday');
  });

  it('shows "No favourite yet" once that note loses its star', async () => {
    await pressButton(/^Favourite note/);
    await pressCheckbox('Favourite');
    await pressButton('Save');

    expect(screen.getByText('No favourite yet')).toBeOnTheScreen();
  });

  it('summarises an earlier year', async () => {
    await pressButton('Earlier year');

    expect(getButton('October, 1 occasion')).toBeOnTheScreen();
  });
});

describe('an empty year', () => {
  beforeEach(async () => {
    await renderApp({
      drawer: buildDrawer({
        occasions: [
          buildOccasion({at: '1987-07-14T09:00:00-07:00'}),
          buildOccasion(LAST_YEAR),
        ],
      }),
    });
    await pressButton(/^Yearbook/);
  });

  it('shows "Nothing logged in this year"', () => {
    expect(getHeading('Nothing logged in this year')).toBeOnTheScreen();
  });

  it('shows both averages as "—"', () => {
    expect(screen.getAllByText('—')).toHaveLength(2);
  });

  it('links to the latest year with records', async () => {
    await pressButton('Go to 2026');

    expect(getButton('October, 1 occasion')).toBeOnTheScreen();
  });
});

it('counts an entry from another time zone in the year that it was written', async () => {
  await renderApp({
    drawer: buildDrawer({
      occasions: [buildOccasion({at: '2027-01-01T00:30:00+09:00'})],
    }),
  });
  await pressButton(/^Yearbook/);

  expect(getButton('January, 1 occasion')).toBeOnTheScreen();
});
