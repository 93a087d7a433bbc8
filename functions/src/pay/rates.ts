import { CLIENTS } from '@/src/domain/clients/client';
import { DELETE_RATE, SAVE_CHARGE_RATE, SAVE_PAY_RATE } from '@/src/domain/pay/payCallables';
import type { ExportKind } from '@/src/domain/pay/payExport';
import { getRateId, MAX_RATE_COUNT, RATE_COLLECTIONS, type RateKey } from '@/src/domain/pay/rates';
import { STAFF } from '@/src/domain/staff/staff';
import { formatCount } from '@/src/domain/text/format';

import { writeAuditEvent } from '../shared/audit';
import { createManagerCallable } from '../shared/callable';
import type { ManagerContext } from '../shared/context';
import { createRefusal } from '../shared/refusal';
import { requireEntity } from '../shared/snapshots';

export const savePayRate = createManagerCallable(SAVE_PAY_RATE, (input, context) =>
  saveRate(context, 'payroll', input),
);

export const saveChargeRate = createManagerCallable(SAVE_CHARGE_RATE, (input, context) =>
  saveRate(context, 'invoice', input),
);

export const deleteRate = createManagerCallable(DELETE_RATE, ({ kind, rateId }, context) => {
  const { database } = context;
  return database.firestore.runTransaction(async (transaction) => {
    const rateRef = database.getCollection(RATE_COLLECTIONS[kind]).doc(rateId);
    const rate = requireEntity(await transaction.get(rateRef));
    transaction.delete(rateRef);
    writeAuditEvent(transaction, context, describeChange('Removed', kind, rate));
  });
});

function saveRate(context: ManagerContext, kind: ExportKind, rate: RateKey): Promise<void> {
  const { database } = context;
  const rates = database.getCollection(RATE_COLLECTIONS[kind]);
  const people = database.getCollection<unknown>(kind === 'payroll' ? STAFF : CLIENTS);
  const rateRef = rates.doc(getRateId(rate));

  return database.firestore.runTransaction(async (transaction) => {
    if (rate.personId) requireEntity(await transaction.get(people.doc(rate.personId)));
    const isNew = !(await transaction.get(rateRef)).exists;
    if (isNew && (await rates.count().get()).data().count >= MAX_RATE_COUNT) {
      throw createRefusal('resource-exhausted', `${rates.path} holds ${MAX_RATE_COUNT} rates`, {
        userMessage: `You can keep ${formatCount(MAX_RATE_COUNT, 'rate')}. Remove an old one first.`,
      });
    }
    transaction.set(rateRef, { ...rate, id: rateRef.id });
    writeAuditEvent(transaction, context, describeChange('Set', kind, rate));
  });
}

function describeChange(verb: 'Set' | 'Removed', kind: ExportKind, { personId }: RateKey) {
  return kind === 'payroll'
    ? ({ category: 'pay', summary: `${verb} a pay rate`, staffId: personId } as const)
    : ({ category: 'pay', summary: `${verb} an hourly charge`, clientId: personId } as const);
}
