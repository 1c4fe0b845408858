import {screen, within} from '@testing-library/react-native';
import {
  enterText,
  getButton,
  pressButton,
  selectValue,
} from '../support/actions';
import {buildDrawer, buildOccasion} from '../support/builders';
import {readSavedDrawer, relaunchApp, renderApp} from '../support/renderApp';

const renderEmptyApp = () => renderApp({drawer: buildDrawer({postcards: []})});

describe('acceptance check 1: a fresh install', () => {
  beforeEach(() => renderApp());

  it('shows the demo banner', () => {
    expect(
      screen.getByText('These are made-up entries to look through.'),
    ).toBeOnTheScreen();
  });

  it('shows counts of 0 after "Start empty"', async () => {
    await pressButton('Start empty');

    expect(getButton('Drawer, 0 postcards')).toBeOnTheScreen();
    expect(getButton('Occasions, 0')).toBeOnTheScreen();
    expect(getButton('Back Notes, 0')).toBeOnTheScreen();
  });

  it('shows the empty Drawer after "Start empty"', async () => {
    await pressButton('Start empty');
    await pressButton(/^Drawer/);

    expect(screen.getByText('Your drawer is empty')).toBeOnTheScreen();
  });
});

describe('acceptance check 2: the occasion form of an empty app', () => {
  beforeEach(async () => {
    await renderEmptyApp();
    await pressButton('Log occasion');
  });

  it('shows "Add a postcard first"', () => {
    expect(screen.getByText('Add a postcard first')).toBeOnTheScreen();
  });

  it('links to the postcard form', async () => {
    await pressButton('Add postcard');

    expect(
      screen.getByRole('heading', {name: 'New postcard'}),
    ).toBeOnTheScreen();
  });
});

describe('acceptance check 3: the first postcard', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp();
    await pressButton('Start empty');
    await pressButton('Add postcard');
    await enterText('Name', 'Harbour at dusk');
    await enterText('Kept since', '1998');
    await selectValue('Paper stock', 'glossy');
    await pressButton('Save');
  });

  it('is listed as PC-0001 with its swatch', async () => {
    await pressButton('Back');
    await pressButton(/^Drawer/);

    const row = within(getButton(/^PC-0001, Harbour at dusk/));
    expect(row.UNSAFE_queryAllByProps({fill: '#3F6C8C'})).not.toEqual([]);
  });

  it('is still there after a relaunch', async () => {
    await relaunchApp(services);
    await pressButton(/^Drawer/);
    await pressButton(/^PC-0001, Harbour at dusk/);

    expect(screen.getByText('1998')).toBeOnTheScreen();
    expect(screen.getByText('Glossy')).toBeOnTheScreen();
  });
});

describe('acceptance check 4: keptSinceYear 3000', () => {
  it('blocks Save with the allowed range', async () => {
    const services = await renderEmptyApp();
    await pressButton('Add postcard');
    await enterText('Name', 'Harbour at dusk');
    await enterText('Kept since', '3000');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter a year from 1850 to 2027.',
    );
    expect(readSavedDrawer(services).postcards).toEqual([]);
  });
});

describe('acceptance check 5: deleting a postcard with 2 occasions', () => {
  beforeEach(async () => {
    await renderApp({
      drawer: buildDrawer({occasions: [buildOccasion(), buildOccasion()]}),
    });
    await pressButton(/^Drawer/);
    await pressButton(/^PC-0001/);
    await pressButton('Delete');
  });

  it('mentions the occasions in the confirmation', () => {
    expect(
      screen.getByText('Its 2 occasions will be deleted with it.'),
    ).toBeOnTheScreen();
  });

  it('leaves the occasions list empty', async () => {
    await pressButton('Delete all');
    await pressButton('Back');
    await pressButton(/^Occasions/);

    expect(screen.getByText('No occasions yet')).toBeOnTheScreen();
  });
});
