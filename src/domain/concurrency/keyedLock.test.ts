import { createKeyedLock } from './keyedLock';

test('runs tasks with one key in order, and others meanwhile', async () => {
  const runExclusive = createKeyedLock();
  const gate = Promise.withResolvers<undefined>();
  const finishedNames: string[] = [];

  void runExclusive('a', () => gate.promise.then(() => finishedNames.push('first')));
  const second = runExclusive('a', async () => finishedNames.push('second'));
  await runExclusive('b', async () => finishedNames.push('other'));
  gate.resolve(undefined);
  await second;

  expect(finishedNames).toEqual(['other', 'first', 'second']);
});

test('runs the next task after one that failed', async () => {
  const runExclusive = createKeyedLock();

  const results = await Promise.allSettled([
    runExclusive('a', () => Promise.reject(new Error('failed'))),
    runExclusive('a', async () => 1),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
