import { createFakeNativeEvents } from '../../../test/fakeNativeEvents';
import { createNativeBackgroundTask } from './nativeBackgroundTask';

const TEXT = { title: 'Exporting', subtitle: '' };

function createFixture({ isUnlimited = true, isInForeground = true } = {}) {
  const time = { monotonicMs: 0 };
  const nativeModule = {
    ...createFakeNativeEvents(),
    startTask: async () => isUnlimited,
    updateTask: jest.fn(async () => undefined),
    finishTask: jest.fn(),
    // The user never answers the prompt.
    requestNotificationPermission: () => new Promise(() => undefined),
  };
  const clock = { getMonotonicMs: () => time.monotonicMs };
  return { time, nativeModule, task: createNativeBackgroundTask(nativeModule, clock, () => isInForeground) };
}

test.each([
  [true, 'unlimited'],
  [false, 'timeLimited'],
])('maps the native result %s to %s without waiting for the permission', async (isUnlimited, expected) => {
  expect(await createFixture({ isUnlimited }).task.startTask(TEXT, jest.fn())).toBe(expected);
});

test('reports a stop only to the latest task', async () => {
  const { nativeModule, task } = createFixture();
  const [onEarlierStop, onLaterStop] = [jest.fn(), jest.fn()];
  await task.startTask(TEXT, onEarlierStop);
  await task.startTask(TEXT, onLaterStop);

  nativeModule.emitEvent('onTaskStop', { reason: 'expired' });

  expect([onEarlierStop.mock.calls, onLaterStop.mock.calls]).toEqual([[], [['expired']]]);
});

test('forwards at most one update in 500 ms', () => {
  const { time, nativeModule, task } = createFixture();

  for (const monotonicMs of [0, 499, 500]) {
    time.monotonicMs = monotonicMs;
    task.updateProgress(monotonicMs / 1000, 'text');
  }

  expect(nativeModule.updateTask.mock.calls).toEqual([
    [0, 'text'],
    [0.5, 'text'],
  ]);
});

test.each([
  [true, false],
  [false, true],
])('with isInForeground %s, passes shouldNotify %s', async (isInForeground, shouldNotify) => {
  const { nativeModule, task } = createFixture({ isInForeground });

  await task.finishTask(true, 'Done');

  expect(nativeModule.finishTask).toHaveBeenCalledWith(true, 'Done', shouldNotify);
});
