import {delay} from 'es-toolkit';
import {createSerialQueue} from '../../src/utils/serialQueue';

it('starts a task after the previous task has finished', async () => {
  const queue = createSerialQueue();
  const events: string[] = [];

  queue.enqueue(() => delay(1).then(() => events.push('first finished')));
  await queue.enqueue(async () => events.push('second started'));

  expect(events).toEqual(['first finished', 'second started']);
});

it('rejects with the error of the task', async () => {
  const result = createSerialQueue().enqueue(() =>
    Promise.reject(new Error('EIO')),
  );

  await expect(result).rejects.toThrow('EIO');
});

it('continues after a rejected task', async () => {
  const queue = createSerialQueue();

  queue.enqueue(() => Promise.reject(new Error('EIO')));

  await expect(queue.enqueue(async () => 2)).resolves.toBe(2);
});
