import { range } from 'es-toolkit/math/range';
import * as z from 'zod';

import { END_TIME_MESSAGE } from '../availability/availability';
import { defineCallable, emptyOutputSchema } from '../schema/callable';
import {
  END_DATE_MESSAGE,
  localDateSchema,
  localTimeSchema,
  type LocalDate,
} from '../schema/fields';
import { staffIdSchema } from '../staff/staff';
import { addLocalDays } from '../time/zonedTime';

const MAX_ABSENCE_DAYS = 28;

/** Returns every date that an absence from `startDate` can include. */
export function getPossibleAbsenceDates(startDate: LocalDate): LocalDate[] {
  return range(MAX_ABSENCE_DAYS).map((dayIndex) => addLocalDays(startDate, dayIndex));
}

/** An absence is one availability entry a day, so marking a day again replaces its entry. */
export function getAbsenceId(staffId: string, date: LocalDate): string {
  return `absence_${staffId}_${date}`;
}

/** `start` and `end` apply to each day from `startDate` to `endDate`, inclusive. */
export const absenceSchema = z
  .object({
    staffId: staffIdSchema,
    startDate: localDateSchema,
    endDate: localDateSchema,
    start: localTimeSchema,
    end: localTimeSchema,
  })
  .refine(({ start, end }) => end > start, {
    path: ['end'],
    error: END_TIME_MESSAGE,
  })
  .refine(({ startDate, endDate }) => endDate >= startDate, {
    path: ['endDate'],
    error: END_DATE_MESSAGE,
  })
  .refine(({ startDate, endDate }) => endDate < addLocalDays(startDate, MAX_ABSENCE_DAYS), {
    path: ['endDate'],
    error: `Mark up to ${MAX_ABSENCE_DAYS} days at a time`,
    when: ({ issues }) => issues.length === 0,
  });

/** The carer keeps their visits until each is covered, so that the absence can be undone. */
export const MARK_ABSENCE = defineCallable({
  name: 'markAbsence',
  inputSchema: absenceSchema,
  outputSchema: emptyOutputSchema,
});

/** Removes the absence that includes `date`, from that date onwards. */
export const REMOVE_ABSENCE = defineCallable({
  name: 'removeAbsence',
  inputSchema: z.object({ staffId: staffIdSchema, date: localDateSchema }),
  outputSchema: emptyOutputSchema,
});
