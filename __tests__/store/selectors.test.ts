import {settingsUpdated} from '../../src/store/drawerSlice';
import {editPostcard} from '../../src/store/recordThunks';
import {
  selectColorScheme,
  selectDrawerLayout,
  selectDrawerSort,
  selectLocations,
  selectPostcardById,
  selectSortedOccasions,
  selectSortedPostcards,
} from '../../src/store/selectors';
import {
  buildDrawer,
  buildOccasion,
  buildPostcard,
  getPostcardId,
} from '../support/builders';
import {buildServices, launchStore} from '../support/launchStore';

const drawer = buildDrawer({
  postcards: [buildPostcard(), buildPostcard({catalogueNo: 2})],
  occasions: [
    buildOccasion({location: 'Attic', at: '2026-01-01T12:00:00-08:00'}),
    buildOccasion({location: 'Library', at: '2027-01-01T12:00:00-08:00'}),
  ],
});

it.each([
  ['colorScheme', selectColorScheme, 'system'],
  ['drawerLayout', selectDrawerLayout, 'list'],
  ['drawerSort', selectDrawerSort, {key: 'name', direction: 'ascending'}],
])('defaults an absent %s', async (_, selectSetting, expected) => {
  const {getState} = await launchStore();

  expect(selectSetting(getState())).toEqual(expected);
});

it('sorts postcards by the drawerSort setting', async () => {
  const {dispatch, getState} = await launchStore(buildServices(drawer));

  dispatch(
    settingsUpdated({
      drawerSort: {key: 'catalogueNo', direction: 'descending'},
    }),
  );

  expect(selectSortedPostcards(getState())).toMatchObject([
    {catalogueNo: 2},
    {catalogueNo: 1},
  ]);
});

it('lists the latest location first', async () => {
  const {getState} = await launchStore(buildServices(drawer));

  expect(selectLocations(getState())).toEqual(['Library', 'Attic']);
});

it('selects the current version of an edited postcard', async () => {
  const {dispatch, getState} = await launchStore();
  selectPostcardById(getState(), getPostcardId(1));

  dispatch(editPostcard(getPostcardId(1), {name: 'Pier'}));

  expect(selectPostcardById(getState(), getPostcardId(1))?.name).toBe('Pier');
});

it('does not sort the occasions again after a postcard changes', async () => {
  const {dispatch, getState} = await launchStore(buildServices(drawer));
  const sortedOccasions = selectSortedOccasions(getState());

  dispatch(editPostcard(getPostcardId(1), {favourite: true}));

  expect(selectSortedOccasions(getState())).toBe(sortedOccasions);
});
