import {screen} from '@testing-library/react-native';
import {AccessibilityInfo, TextInput} from 'react-native';

export const getHeading = (name: string) => screen.getByRole('heading', {name});

export const queryButton = (name: string | RegExp) =>
  screen.queryByRole('button', {name});

export const listButtonLabels = (name: RegExp): string[] =>
  screen
    .queryAllByRole('button', {name})
    .map(button => button.props.accessibilityLabel);

/** The catalogue labels of the Drawer's rows, in display order. */
export const listCatalogueLabels = () =>
  listButtonLabels(/^PC-/).map(label => label.split(',')[0]);

export const getLastFocusedLabel = (): string | undefined =>
  jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1)?.props[
    'aria-label'
  ];

export const listAnnouncements = () =>
  jest
    .mocked(AccessibilityInfo.announceForAccessibilityWithOptions)
    .mock.calls.map(([message]) => message);
