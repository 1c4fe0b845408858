import {screen} from '@testing-library/react-native';
import {pressButton} from '../support/actions';
import {buildDrawer} from '../support/builders';
import {getHeading} from '../support/queries';
import {renderApp} from '../support/renderApp';

beforeEach(async () => {
  await renderApp({drawer: buildDrawer()});
  await pressButton('Log occasion');
});

it('opens the wheel of a select in a sheet', async () => {
  expect(screen.queryByLabelText('Finish')).not.toBeOnTheScreen();

  await pressButton('Finish: Plain');

  expect(getHeading('Finish')).toBeOnTheScreen();
});

it('puts the inline time picker in a sheet', async () => {
  await pressButton('Time: 18:40');

  expect(getHeading('Time')).toBeOnTheScreen();
  expect(screen.getByLabelText('Hour and minute')).toHaveDisplayValue('18:40');
});
