import { delay, noop } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { runIndependently } from '../runIndependently';

const ITEMS = [{ id: 'failing' }, { id: 'slow' }];

function createJob(finishedIds: string[] = []) {
  return async ({ id }: { id: string }) => {
    if (id === 'failing') throw new Error('Unavailable');
    await delay(1);
    finishedIds.push(id);
  };
}

describe('runIndependently', () => {
  it('finishes the other items after one fails', async () => {
    const finishedIds: string[] = [];

    await runIndependently(ITEMS, createJob(finishedIds)).catch(noop);

    expect(finishedIds).toEqual(['slow']);
  });

  it('rejects with an error for each failed item', async () => {
    const run = runIndependently(ITEMS, createJob());

    await expect(run).rejects.toMatchObject({ errors: [{ message: 'Job failed for failing' }] });
  });
});
