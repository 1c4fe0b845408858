import {screen} from '@testing-library/react-native';
import {range} from 'es-toolkit';
import {getButton, pressButton, pressCheckbox} from '../support/actions';
import {
  buildBackNote,
  buildDrawer,
  buildOccasion,
  buildPostcard,
} from '../support/builders';
import {renderApp} from '../support/renderApp';

const renderDrawerOfSize = (recordCount: number) =>
  renderApp({
    drawer: buildDrawer({
      postcards: range(1, recordCount + 1).map(catalogueNo =>
        buildPostcard({catalogueNo, name: `Card ${catalogueNo}`}),
      ),
      occasions: range(recordCount).map(() => buildOccasion()),
      backNotes: range(recordCount).map(index =>
        buildBackNote({type: index === 0 ? 'stamp' : 'message'}),
      ),
    }),
  });

it.each([
  ['the Drawer', [/^Drawer/], /^PC-/],
  ['the Drawer grid', [/^Drawer/, 'Show as grid'], /^PC-/],
  ['Occasions', [/^Occasions/], /^14 Oct/],
  ['Back Notes', [/^Back Notes/], /^(Message|Stamp), 14 Oct/],
  ['the postcard picker', ['Log occasion', 'Choose a postcard'], /^PC-/],
  ['a postcard detail', [/^Drawer/, /^PC-0001/], /14 Oct/],
])(
  'mounts no more rows in %s for ten times the records',
  async (_, buttonNames, rowLabel) => {
    const countMountedRows = async (recordCount: number) => {
      await renderDrawerOfSize(recordCount);
      for (const buttonName of buttonNames) {
        await pressButton(buttonName);
      }
      const rowCount = screen.getAllByLabelText(rowLabel).length;
      screen.unmount();
      return rowCount;
    };

    expect(await countMountedRows(1000)).toBe(await countMountedRows(100));
  },
);

// A host element gets a new props object whenever its row renders.
it.each([
  ['the Drawer', /^Drawer/, 'Favourite: Card 1', /^PC-0002/],
  ['Back Notes', /^Back Notes/, /^Favourite: Stamp/, /^Message/],
])(
  'does not render another row of %s when a star is toggled',
  async (_, buttonName, starName, otherRowName) => {
    await renderDrawerOfSize(2);
    await pressButton(buttonName);
    const propsBeforeToggle = getButton(otherRowName).props;
    await pressCheckbox(starName);

    expect(screen.getByRole('checkbox', {name: starName})).toBeChecked();
    expect(getButton(otherRowName).props === propsBeforeToggle).toBe(true);
  },
);
