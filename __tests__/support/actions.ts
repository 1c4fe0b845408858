import Slider from '@react-native-community/slider';
import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {SwipeRow} from 'react-native-swipe-list-view';
import {advanceTime, type FakeServices} from './renderApp';
import {appStateListeners, backPressListeners} from './systemEvents';

type Name = string | RegExp;

export const getButton = (name: Name) => screen.getByRole('button', {name});

const pressControl = async (role: string, name: Name) => {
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
  fireEvent(
    screen.getByLabelText(label).findByType(Slider),
    'valueChange',
    value,
  );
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

export const pressRadio = (name: Name) => pressControl('radio', name);

export const pressCheckbox = (name: Name) => pressControl('checkbox', name);

/** Both taps arrive before the first one has been handled. */
export const doubleTapButton = async (name: Name) => {
  const button = getButton(name);
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();
};

export const longPressButton = async (name: Name) => {
  await userEvent.longPress(getButton(name));
  await advanceTime();
};

export const enterSearch = (query: string) => enterText(/^Search: /, query);

/** Opens a sheet with buttonName and presses one of its options. */
export const selectOption = async (buttonName: Name, optionName: Name) => {
  await pressButton(buttonName);
  await pressRadio(optionName);
};

export const selectTime = async (time: string) => {
  await pressButton(/^Time/);
  await enterText('Hour and minute', time);
  await pressButton('Done');
};

export const swipeFirstRow = async () => {
  const [row] = screen.UNSAFE_getAllByType(SwipeRow);
  act(() => row.instance.manuallySwipeRow(row.props.rightOpenValue));
  await advanceTime();
};

/** iOS cancels the gesture on a guarded screen, and reports it with this event. */
export const swipeBack = async () => {
  const guardedScreen = screen
    .UNSAFE_getAllByProps({preventNativeDismiss: true})
    .at(-1)!;
  fireEvent(guardedScreen, 'nativeDismissCancelled', {
    nativeEvent: {dismissCount: 1},
  });
  await advanceTime();
};

/** Android sends the event to an open modal, or else to the newest listener first. */
export const pressAndroidBack = async () => {
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  act(() => {
    if (modal) {
      modal.props.onRequestClose();
    } else {
      [...backPressListeners].reverse().some(listener => listener());
    }
  });
  await advanceTime();
};

export const tapReminder = async ({reminderScheduler}: FakeServices) => {
  act(() => reminderScheduler.triggerOpen());
  await advanceTime(1000);
};

export const enterForeground = async () => {
  act(() => appStateListeners.forEach(listener => listener('active')));
  await advanceTime();
};
