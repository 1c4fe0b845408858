import {screen} from '@testing-library/react-native';
import {enterText, pressButton, setSlider} from '../support/actions';
import {buildDrawer} from '../support/builders';
import {renderApp} from '../support/renderApp';

const addBackNote = async (width: string, folds: string) => {
  await pressButton('Add back note');
  await enterText('Width in cm', width);
  await enterText('Folds', folds);
  await pressButton('Save');
};

const logOccasion = async (keepMatch: number) => {
  await pressButton('Log occasion');
  await setSlider('Keep match', keepMatch);
  await pressButton('Save');
};

beforeEach(() => renderApp({drawer: buildDrawer()}));

describe('acceptance check 7: back notes of 12.5 cm and 9.0 cm', () => {
  it('total 21.5 cm and 3 folds', async () => {
    await addBackNote('12.5', '2');
    await addBackNote('9.0', '1');
    await pressButton(/^Yearbook/);

    expect(screen.getByLabelText('21.5 centimetres')).toBeOnTheScreen();
    expect(screen.getByLabelText('3 folds')).toBeOnTheScreen();
  });
});

describe('acceptance check 8: the average Keep match', () => {
  it('is 7.5 for 6 and 9', async () => {
    await logOccasion(6);
    await logOccasion(9);
    await pressButton(/^Yearbook/);

    expect(screen.getByLabelText(/^Average Keep match/)).toHaveTextContent(
      /7\.5/,
    );
  });

  it('is "—" in a year with no occasions', async () => {
    await addBackNote('10', '0');
    await pressButton(/^Yearbook/);

    expect(screen.getByLabelText(/^Average Keep match/)).toHaveTextContent(/—/);
  });
});
