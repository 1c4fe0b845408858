import {render, screen} from '@testing-library/react-native';
import React from 'react';
import App from '../../App';
import {createAppStore} from '../../src/store/createAppStore';
import {
  enterText,
  getButton,
  pressButton,
  tapReminder,
} from '../support/actions';
import {buildDrawer} from '../support/builders';
import {advanceTime, renderApp} from '../support/renderApp';

it('keeps an unsaved change when App is remounted with its store', async () => {
  const services = await renderApp({drawer: buildDrawer()});
  const store = createAppStore(services);
  const remountApp = async () => {
    screen.unmount();
    render(<App services={services} store={store} />);
    await advanceTime();
  };
  await remountApp();
  services.fileSystem.beforeOperation = () =>
    Promise.reject(new Error('ENOSPC'));
  await pressButton('Add postcard');
  await enterText('Name', 'Bandstand');
  await pressButton('Save');

  await remountApp();

  expect(getButton('Drawer, 2 postcards')).toBeOnTheScreen();
});

it('closes an open sheet before a reminder tap asks to discard changes', async () => {
  const services = await renderApp({drawer: buildDrawer()});
  await pressButton('Add postcard');
  await enterText('Name', 'Bandstand');
  await pressButton(/Change picture/);

  await tapReminder(services);

  expect(screen.queryByText('Picture')).not.toBeOnTheScreen();
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
