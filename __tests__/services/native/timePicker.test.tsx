import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {render} from '@testing-library/react-native';
import React from 'react';
import {Platform} from 'react-native';
import {createTimePicker} from '../../../src/services/native/timePicker';
import type {TimePickerProps} from '../../../src/services/types';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const SELECTED_DATE = new Date('2027-01-09T21:05:00-08:00');
const CHANGE_EVENT = {
  nativeEvent: {timestamp: SELECTED_DATE.getTime(), utcOffset: -480},
};

const buildPickerElement = (props: Partial<TimePickerProps> = {}) => {
  const {Component} = createTimePicker();
  return (
    <Component
      time="08:30"
      colorScheme="light"
      onChange={jest.fn()}
      onClose={jest.fn()}
      {...props}
    />
  );
};

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({now: new Date('2027-01-09T12:00:00-08:00')});
});

describe('on android', () => {
  const getDialogOptions = () =>
    jest.mocked(DateTimePickerAndroid.open).mock.calls[0][0];

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('has the dialog presentation', () => {
    expect(createTimePicker().presentation).toBe('dialog');
  });

  test('opens a 24-hour dialog at time on mount', () => {
    render(buildPickerElement());

    expect(getDialogOptions()).toMatchObject({
      mode: 'time',
      is24Hour: true,
      value: new Date('2027-01-09T08:30:00-08:00'),
    });
  });

  test('does not reopen the dialog when props change', () => {
    const {rerender} = render(buildPickerElement());

    rerender(buildPickerElement({time: '21:05'}));

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('calls onChange with HH:MM before onClose on confirmation', () => {
    const calls: string[] = [];
    render(
      buildPickerElement({
        onChange: time => calls.push(`onChange ${time}`),
        onClose: () => calls.push('onClose'),
      }),
    );

    getDialogOptions().onValueChange?.(CHANGE_EVENT, SELECTED_DATE);

    expect(calls).toEqual(['onChange 21:05', 'onClose']);
  });

  test('calls onChange of the latest render', () => {
    const onChange = jest.fn();
    const {rerender} = render(buildPickerElement());
    rerender(buildPickerElement({onChange}));

    getDialogOptions().onValueChange?.(CHANGE_EVENT, SELECTED_DATE);

    expect(onChange).toHaveBeenCalledWith('21:05');
  });

  test('calls only onClose on dismissal', () => {
    const onChange = jest.fn();
    const onClose = jest.fn();
    render(buildPickerElement({onChange, onClose}));

    getDialogOptions().onDismiss?.();

    expect(onClose).toHaveBeenCalledTimes(1);
    expect(onChange).not.toHaveBeenCalled();
  });

  test('calls onClose when the dialog fails to open', () => {
    const onClose = jest.fn();
    render(buildPickerElement({onClose}));

    getDialogOptions().onError?.(new Error('E_NO_ACTIVITY'));

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('dismisses the dialog on unmount', () => {
    const {unmount} = render(buildPickerElement());

    unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
  });
});

describe('on ios', () => {
  const getPickerProps = () => jest.mocked(DateTimePicker).mock.calls[0][0];

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test('has the inline presentation', () => {
    expect(createTimePicker().presentation).toBe('inline');
  });

  test('renders a 24-hour spinner at time', () => {
    render(buildPickerElement());

    expect(getPickerProps()).toMatchObject({
      mode: 'time',
      display: 'spinner',
      locale: 'en-GB',
      value: new Date('2027-01-09T08:30:00-08:00'),
    });
  });

  test('passes colorScheme as themeVariant', () => {
    render(buildPickerElement({colorScheme: 'dark'}));

    expect(getPickerProps()).toMatchObject({themeVariant: 'dark'});
  });

  test('calls onChange with HH:MM', () => {
    const onChange = jest.fn();
    render(buildPickerElement({onChange}));

    getPickerProps().onValueChange?.(CHANGE_EVENT, SELECTED_DATE);

    expect(onChange).toHaveBeenCalledWith('21:05');
  });

  test('does not call onClose when the value changes', () => {
    const onClose = jest.fn();
    render(buildPickerElement({onClose}));

    getPickerProps().onValueChange?.(CHANGE_EVENT, SELECTED_DATE);

    expect(onClose).not.toHaveBeenCalled();
  });
});
