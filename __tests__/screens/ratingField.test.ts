import {fireEvent, screen} from '@testing-library/react-native';
import {pressButton, setSlider} from '../support/actions';
import {buildDrawer} from '../support/builders';
import {advanceTime, renderApp} from '../support/renderApp';

const getSlider = () => screen.getByRole('adjustable', {name: 'Interest'});

const performAction = async (actionName: string) => {
  fireEvent(getSlider(), 'accessibilityAction', {nativeEvent: {actionName}});
  await advanceTime();
};

beforeEach(async () => {
  await renderApp({drawer: buildDrawer()});
  await pressButton('Add back note');
});

it.each([
  ['increment', '6 out of 10'],
  ['decrement', '4 out of 10'],
])('handles the %s accessibility action', async (actionName, text) => {
  await performAction(actionName);

  expect(getSlider()).toHaveAccessibilityValue({text});
});

it('does not increment above 10', async () => {
  await setSlider('Interest', 10);
  await performAction('increment');

  expect(getSlider()).toHaveAccessibilityValue({now: 10});
});
