import { serializeTask } from './async';

describe('serializeTask', () => {
  it('starts a run only after the previous one has ended', async () => {
    const log = [];
    const runTask = serializeTask(async () => {
      log.push('start');
      await new Promise(setImmediate);
      log.push('end');
    });

    const firstRun = runTask();
    await Promise.resolve();
    await Promise.all([firstRun, runTask()]);

    expect(log).toEqual(['start', 'end', 'start', 'end']);
  });

  it('shares one run between the calls made before it starts', async () => {
    const task = jest.fn(async () => {});
    const runTask = serializeTask(task);

    await Promise.all([runTask(), runTask(), runTask()]);

    expect(task).toHaveBeenCalledTimes(1);
  });

  it('runs again after a rejected run', async () => {
    const runTask = serializeTask(jest.fn().mockRejectedValueOnce(new Error('failed')));
    await expect(runTask()).rejects.toThrow('failed');

    await expect(runTask()).resolves.toBeUndefined();
  });
});
