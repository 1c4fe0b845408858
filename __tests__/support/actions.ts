import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import {advanceTime} from './renderApp';

type Name = string | RegExp;

export const getButton = (name: Name) => screen.getByRole('button', {name});

export const pressControl = async (role: string, name: Name) => {
  await userEvent.press(screen.getByRole(role, {name}));
  await advanceTime();
};

export const pressButton = (name: Name) => pressControl('button', name);

/** The dialog is rendered after the screen, which can have a button of the same name. */
export const pressDialogButton = async (name: Name) => {
  await userEvent.press(screen.getAllByRole('button', {name}).at(-1)!);
  await advanceTime();
};

export const enterText = async (label: Name, text: string) => {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
};

export const setSlider = async (label: string, value: number) => {
  fireEvent(screen.getByLabelText(label), 'valueChange', value);
  await advanceTime();
};

export const setSwitch = async (name: string, value: boolean) => {
  fireEvent(screen.getByRole('switch', {name}), 'valueChange', value);
  await advanceTime();
};

/** Drives the iOS wheel, since Jest runs as iOS. value is the stored value. */
export const selectValue = async (label: string, value: string) => {
  await pressButton(new RegExp(`^${label}: `));
  fireEvent(screen.getAllByLabelText(label).at(-1)!, 'valueChange', value);
  await pressButton('Done');
};
