import {fireEvent, screen} from '@testing-library/react-native';
import React from 'react';
import {createFakeServices} from '../../dev/createFakeServices';
import {getButton, pressAndroidBack} from '../support/actions';
import {buildDrawer} from '../support/builders';
import {getHeading, queryButton} from '../support/queries';
import {advanceTime, readSavedDrawer, renderApp} from '../support/renderApp';

// Some components read Platform.OS when their module loads.
jest.mock('react-native', () => {
  const reactNative = jest.requireActual('react-native');
  reactNative.Platform.OS = 'android';
  return reactNative;
});

// Jest resolves iOS modules, so the picker's Android implementation is absent.
jest.mock('@react-native-picker/picker', () => {
  const {View} = require('react-native');
  const Picker = props => <View {...props} />;
  Picker.Item = () => null;
  return {Picker};
});

// userEvent starts the ripple, whose native commands React Native does not mock.
const firePress = async (name: string | RegExp) => {
  fireEvent.press(getButton(name));
  await advanceTime();
};

let services;

beforeEach(async () => {
  services = createFakeServices();
  services.timePicker.presentation = 'dialog';
  await renderApp({services, drawer: buildDrawer()});
  await firePress('Log occasion');
});

it('selects from a dropdown in the form', async () => {
  fireEvent(screen.getByLabelText('Finish'), 'valueChange', 'glitter');
  await firePress('Save');

  expect(readSavedDrawer(services).occasions).toMatchObject([
    {finish: 'glitter'},
  ]);
});

it('puts no sheet around the time dialog', async () => {
  await firePress('Time: 18:40');

  expect(screen.getByLabelText('Hour and minute')).toBeOnTheScreen();
  expect(queryButton('Close')).not.toBeOnTheScreen();
});

it('closes only the open sheet on back', async () => {
  await firePress(/^Date: /);
  await pressAndroidBack();

  expect(queryButton('Close')).not.toBeOnTheScreen();
  expect(getHeading('Log occasion')).toBeOnTheScreen();
});
