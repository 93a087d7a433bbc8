import { useCallback } from 'react';

import { useTable } from './useRecords';

/** Returns a function that looks up a colleague's name in the cached directory. */
export function useGetStaffName(): (staffId: string) => string {
  const directory = useTable('staffDirectory');
  return useCallback((staffId) => directory[staffId]?.displayName ?? 'A colleague', [directory]);
}
