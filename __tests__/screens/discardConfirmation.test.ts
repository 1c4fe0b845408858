import {screen} from '@testing-library/react-native';
import {
  enterText,
  pressAndroidBack,
  pressButton,
  swipeBack,
  tapReminder,
} from '../support/actions';
import {buildDrawer} from '../support/builders';
import {getHeading} from '../support/queries';
import {readSavedDrawer, renderApp} from '../support/renderApp';

let services;

beforeEach(async () => {
  services = await renderApp({drawer: buildDrawer()});
});

describe.each(['Add postcard', 'Log occasion', 'Add back note'])(
  'the "%s" form',
  buttonName => {
    beforeEach(() => pressButton(buttonName));

    it('closes at once when nothing has changed', async () => {
      await pressButton('Cancel');

      expect(getHeading('Your drawer')).toBeOnTheScreen();
    });

    it.each([
      ['Cancel', () => pressButton('Cancel')],
      ['a swipe back', swipeBack],
      ['Android back', pressAndroidBack],
      ['a reminder tap', () => tapReminder(services)],
    ])(
      'discards a change on %s only after confirmation',
      async (_, leaveForm) => {
        await enterText('Note', 'Unsaved');
        await leaveForm();
        await pressButton('Discard');

        expect(getHeading('Your drawer')).toBeOnTheScreen();
        expect(readSavedDrawer(services)).toMatchObject(buildDrawer());
      },
    );
  },
);

describe('a changed form', () => {
  beforeEach(async () => {
    await pressButton('Log occasion');
    await enterText('Note', 'Unsaved');
  });

  it('keeps its text after "Keep editing"', async () => {
    await pressButton('Cancel');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Unsaved');
  });

  it('asks again after "Keep editing"', async () => {
    await tapReminder(services);
    await pressButton('Keep editing');
    await tapReminder(services);

    expect(getHeading('Discard changes?')).toBeOnTheScreen();
  });

  it('closes at once when the change has been reverted', async () => {
    await enterText('Note', '');
    await pressButton('Cancel');

    expect(getHeading('Your drawer')).toBeOnTheScreen();
  });
});

describe('a changed existing entry', () => {
  beforeEach(async () => {
    await pressButton('Log occasion');
    await pressButton('Save');
    await pressButton(/^Occasions/);
    await pressButton(/^16 Oct/);
    await enterText('Note', 'Unsaved');
  });

  it('asks before Duplicate drops the change', async () => {
    await pressButton('Duplicate');

    expect(getHeading('Discard changes?')).toBeOnTheScreen();
  });

  it('is deleted without the question', async () => {
    await pressButton('Delete');

    expect(getHeading('No occasions yet')).toBeOnTheScreen();
  });
});
