import { partition } from 'es-toolkit';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildAlertRequest, buildNoteRequest } from '@/dev/fixtures/requests';
import { getActionVisitId, type ActionRequest } from '@/src/domain/sync/pendingAction';

import { createQueueSimulation, REJECTED_TEXT } from './queueSimulation';

const PARAMETERS = { seed: 2027, numRuns: Number(process.env.QUEUE_SEQUENCE_COUNT ?? 200) };

const eventArbitrary = fc.constantFrom(
  ...(['note', 'note', 'note', 'rejectedNote', 'alert'] as const),
  ...(['connected', 'droppingRequests', 'droppingReplies', 'flush'] as const),
  ...(['restart', 'restart', 'fillStorage', 'freeStorage', 'setClockBack'] as const),
);

/** `microtaskCount` sets how far the event's work gets before the next event interrupts it. */
const sequenceArbitrary = fc.array(
  fc.record({ event: eventArbitrary, microtaskCount: fc.nat(80) }),
  {
    maxLength: 40,
    size: 'max',
  },
);

type Sequence = typeof sequenceArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Each request carries the index of its step as `visitId`, which identifies it without its action id. */
function getStepIndex(request: ActionRequest): number {
  return Number(getActionVisitId(request));
}

function buildRequest(event: 'note' | 'rejectedNote' | 'alert', stepIndex: number): ActionRequest {
  const visit = { id: String(stepIndex), clientId: 'client' };
  if (event === 'alert') return buildAlertRequest('fall', visit);
  return buildNoteRequest(visit, event === 'note' ? 'Note' : REJECTED_TEXT);
}

/** Runs `sequence`, then removes every fault and lets the queue drain. */
async function runSequence(sequence: Sequence) {
  const simulation = await createQueueSimulation();
  const { keyValueStore, clock } = simulation.device;
  const savedSteps: number[] = [];

  async function dispatchRequest(request: ActionRequest): Promise<void> {
    const action = await simulation.dispatchAction(request).catch(() => null);
    const isShownAsSaved = action && !simulation.getState().unstoredAlertIds.includes(action.id);
    if (isShownAsSaved) savedSteps.push(getStepIndex(request));
  }

  for (const [stepIndex, { event, microtaskCount }] of sequence.entries()) {
    switch (event) {
      case 'note':
      case 'rejectedNote':
      case 'alert':
        void dispatchRequest(buildRequest(event, stepIndex));
        break;
      case 'flush':
        void simulation.flushQueue();
        break;
      case 'restart':
        await simulation.restartProcess();
        break;
      case 'fillStorage':
        keyValueStore.setCapacityBytes(keyValueStore.getSizeBytes());
        break;
      case 'freeStorage':
        keyValueStore.setCapacityBytes(Infinity);
        break;
      case 'setClockBack':
        clock.setOffsetMs(clock.getOffsetMs() - 3_600_000);
        break;
      default:
        simulation.setNetwork(event);
    }
    for (let index = 0; index < microtaskCount; index += 1) await Promise.resolve();
  }

  keyValueStore.setCapacityBytes(Infinity);
  simulation.setNetwork('connected');
  await simulation.restartProcess();
  await simulation.flushQueue();
  simulation.killProcess();

  return { savedSteps, receivedActions: simulation.getReceivedActions() };
}

describe('the queue under actions, restarts and faults', { timeout: 600_000 }, () => {
  it('loses no action that was shown as saved', async () => {
    await fc.assert(
      fc.property(sequenceArbitrary, async (sequence) => {
        const { savedSteps, receivedActions } = await runSequence(sequence);

        expect(receivedActions.map(getStepIndex)).toEqual(expect.arrayContaining(savedSteps));
      }),
      PARAMETERS,
    );
  });

  it('duplicates no action', async () => {
    await fc.assert(
      fc.property(sequenceArbitrary, async (sequence) => {
        const { receivedActions } = await runSequence(sequence);

        expect(new Set(receivedActions.map(getStepIndex)).size).toBe(receivedActions.length);
      }),
      PARAMETERS,
    );
  });

  it('reorders neither the alerts nor the other actions', async () => {
    await fc.assert(
      fc.property(sequenceArbitrary, async (sequence) => {
        const { receivedActions } = await runSequence(sequence);

        for (const actions of partition(receivedActions, ({ kind }) => kind === 'raiseAlert')) {
          const stepIndexes = actions.map(getStepIndex);
          expect(stepIndexes).toEqual(stepIndexes.toSorted((left, right) => left - right));
        }
      }),
      PARAMETERS,
    );
  });
});
