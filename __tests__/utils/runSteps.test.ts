import {runSteps} from '../../src/utils/runSteps';

function* generateSteps() {
  yield 1;
  yield 2;
  return 'result';
}

const startSteps = () => {
  const listeners = {onProgress: jest.fn(), onComplete: jest.fn()};
  return {...listeners, cancelSteps: runSteps(generateSteps(), listeners)};
};

beforeEach(() => {
  jest.useFakeTimers();
});

it('runs only the first step synchronously', () => {
  const {onProgress} = startSteps();

  expect(onProgress.mock.calls).toEqual([[1]]);
});

it('reports each yielded value in order', () => {
  const {onProgress} = startSteps();
  jest.runAllTimers();

  expect(onProgress.mock.calls).toEqual([[1], [2]]);
});

it('completes once with the returned value', () => {
  const {onComplete} = startSteps();
  jest.runAllTimers();

  expect(onComplete.mock.calls).toEqual([['result']]);
});

it('runs no step after it is cancelled', () => {
  const {onProgress, onComplete, cancelSteps} = startSteps();
  cancelSteps();
  jest.runAllTimers();

  expect(onProgress.mock.calls).toEqual([[1]]);
  expect(onComplete).not.toHaveBeenCalled();
});
