import { noop } from 'es-toolkit';
import { BackgroundTaskResult } from 'expo-background-task';
import { expect, it, vi } from 'vitest';

import { defineBackgroundPollTask } from '../backgroundPoll';

const defineTask = vi.hoisted(() =>
  vi.fn<(name: string, executor: () => Promise<number>) => void>(),
);
vi.mock('expo-task-manager', () => ({ defineTask }));
vi.mock('expo-background-task', () => ({ BackgroundTaskResult: { Success: 1, Failed: 2 } }));

function runTask() {
  return defineTask.mock.lastCall?.[1]();
}

it('reports success when onPoll resolves', async () => {
  defineBackgroundPollTask(() => Promise.resolve());

  expect(await runTask()).toBe(BackgroundTaskResult.Success);
});

it('reports failure when onPoll rejects', async () => {
  vi.spyOn(console, 'warn').mockImplementation(noop);
  defineBackgroundPollTask(() => Promise.reject(new Error('Offline')));

  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
});
