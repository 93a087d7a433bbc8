import { formatRelativeDateTime } from '@/src/domain/time/format';

import { useGetStaffName } from './useGetStaffName';
import { useNow } from './useNow';
import { useProfile } from './useProfile';

/** Returns a function that formats a record's time and author: "Yesterday 17:40 · Tom Reid". */
export function useFormatByline(): (record: { recordedAt: Date; authorId: string }) => string {
  const { staff, organisation } = useProfile();
  const now = useNow(60_000);
  const getStaffName = useGetStaffName();

  return ({ recordedAt, authorId }) => {
    const author = authorId === staff.id ? 'You' : getStaffName(authorId);
    return `${formatRelativeDateTime(recordedAt, now, organisation.timeZone)} · ${author}`;
  };
}
