import { takeWhile } from 'es-toolkit';

import { AVAILABILITY } from '@/src/domain/availability/availability';
import {
  getAbsenceId,
  getPossibleAbsenceDates,
  MARK_ABSENCE,
  REMOVE_ABSENCE,
} from '@/src/domain/rota/absence';

import { writeAuditEvent } from '../shared/audit';
import { createManagerCallable } from '../shared/callable';
import { readActiveCarer } from './rotaRecords';

export const markAbsence = createManagerCallable(
  MARK_ABSENCE,
  ({ staffId, startDate, endDate, start, end }, context) =>
    context.database.firestore.runTransaction(async (transaction) => {
      await readActiveCarer(transaction, context, staffId);

      const dates = getPossibleAbsenceDates(startDate).filter((date) => date <= endDate);
      for (const date of dates) {
        const id = getAbsenceId(staffId, date);
        transaction.set(context.database.getCollection(AVAILABILITY).doc(id), {
          id,
          staffId,
          date,
          start,
          end,
          kind: 'unavailable',
          markedBy: context.managerId,
          absenceStartDate: startDate,
        });
      }
      writeAuditEvent(transaction, context, {
        category: 'staff',
        summary: 'Marked a carer absent',
        staffId,
      });
    }),
);

export const removeAbsence = createManagerCallable(REMOVE_ABSENCE, ({ staffId, date }, context) =>
  context.database.firestore.runTransaction(async (transaction) => {
    await readActiveCarer(transaction, context, staffId);
    const collection = context.database.getCollection(AVAILABILITY);
    const entries = await transaction.getAll(
      ...getPossibleAbsenceDates(date).map((absenceDate) =>
        collection.doc(getAbsenceId(staffId, absenceDate)),
      ),
    );

    const absenceStartDate = entries[0]?.data()?.absenceStartDate;
    const absenceEntries = takeWhile(
      entries,
      (entry) => entry.exists && entry.data()?.absenceStartDate === absenceStartDate,
    );
    for (const { ref } of absenceEntries) transaction.delete(ref);
    writeAuditEvent(transaction, context, {
      category: 'staff',
      summary: 'Removed a carer’s absence',
      staffId,
    });
  }),
);
