import {memoizeByIdentity} from '../../src/utils/memoizeByIdentity';

it('computes the value once for one key', () => {
  const computeValue = jest.fn(() => '');
  const getValue = memoizeByIdentity(computeValue);
  const key = {};

  getValue(key);
  getValue(key);

  expect(computeValue).toHaveBeenCalledTimes(1);
});

it('computes the value again for an equal copy of a key', () => {
  const computeValue = jest.fn(() => '');
  const getValue = memoizeByIdentity(computeValue);

  getValue({id: 1});
  getValue({id: 1});

  expect(computeValue).toHaveBeenCalledTimes(2);
});
