import type {AppThunk} from '../../src/store/createAppStore';
import {
  changeUndone,
  demoRecordsRemoved,
  drawerReplaced,
} from '../../src/store/drawerSlice';
import {
  addPostcard,
  applyBulkChanges,
  deleteBackNote,
  deleteOccasion,
  deleteRecords,
  editPostcard,
} from '../../src/store/recordThunks';
import {
  buildBackNote,
  buildDrawer,
  buildOccasion,
  buildPostcard,
  getPostcardId,
} from '../support/builders';
import {buildServices, launchStore} from '../support/launchStore';
import {setClock} from '../support/setClock';

const occasion = buildOccasion();
const backNote = buildBackNote();
const drawer = buildDrawer({
  postcards: [buildPostcard(), buildPostcard({catalogueNo: 2})],
  occasions: [occasion],
  backNotes: [backNote],
});

const lendPostcard = applyBulkChanges(
  new Set([getPostcardId(2)]),
  {status: 'lent'},
  '1 postcard lent',
);

const undoLastChange: AppThunk = (dispatch, getState) => {
  const change = getState().notice?.undoableChange;
  if (!change) {
    throw new Error('notice has no undoableChange');
  }
  dispatch(changeUndone(change));
};

afterEach(() => jest.useRealTimers());

describe('addPostcard', () => {
  it('returns the id and catalogueNo of the added postcard', async () => {
    const {dispatch, getState} = await launchStore(buildServices(drawer));

    const result = dispatch(addPostcard(buildPostcard()));

    expect(result).toEqual({
      id: getState().drawer.postcards[2].id,
      catalogueNo: 3,
    });
  });

  it('does not reuse the catalogueNo of a deleted postcard', async () => {
    const {dispatch, getState} = await launchStore(buildServices(drawer));
    dispatch(deleteRecords(drawer, '2 postcards deleted'));

    dispatch(addPostcard(buildPostcard()));

    expect(getState().drawer.postcards).toMatchObject([{catalogueNo: 3}]);
  });
});

it('editPostcard applies the changes with a new updatedAt', async () => {
  const {dispatch, getState} = await launchStore();
  setClock('2027-10-14T09:00');

  dispatch(editPostcard(getPostcardId(1), {name: 'Pier'}));

  expect(getState().drawer.postcards).toEqual([
    buildPostcard({name: 'Pier', updatedAt: '2027-10-14T16:00:00.000Z'}),
  ]);
});

describe.each([
  [
    'applyBulkChanges',
    lendPostcard,
    '1 postcard lent',
    {postcards: [{status: 'inDrawer'}, {status: 'lent'}]},
  ],
  [
    'deleteRecords',
    deleteRecords(drawer, 'Deleted'),
    'Deleted',
    {postcards: [], occasions: [], backNotes: []},
  ],
  [
    'deleteOccasion',
    deleteOccasion(occasion),
    'Occasion deleted',
    {occasions: [], backNotes: [backNote]},
  ],
  [
    'deleteBackNote',
    deleteBackNote(backNote),
    'Back note deleted',
    {occasions: [occasion], backNotes: []},
  ],
])('%s', (_, thunk, message, expectedRecords) => {
  it('changes the records', async () => {
    const {dispatch, getState} = await launchStore(buildServices(drawer));

    dispatch(thunk);

    expect(getState().drawer).toMatchObject(expectedRecords);
  });

  it('shows a notice', async () => {
    const {dispatch, getState} = await launchStore(buildServices(drawer));

    dispatch(thunk);

    expect(getState().notice?.message).toBe(message);
  });

  it('can be undone', async () => {
    const {dispatch, getState} = await launchStore(buildServices(drawer));
    dispatch(thunk);

    dispatch(undoLastChange);

    expect(getState().drawer).toEqual(drawer);
  });
});

it.each([
  ['an undo', undoLastChange],
  ['a replacement of the drawer', drawerReplaced(buildDrawer())],
  ['a removal of the demo records', demoRecordsRemoved({})],
])('discards the undoable change after %s', async (_, action) => {
  const {dispatch, getState} = await launchStore(buildServices(drawer));
  dispatch(deleteOccasion(occasion));

  dispatch(action);

  expect(getState().notice).toBeNull();
});
