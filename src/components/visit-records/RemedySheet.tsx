import type { Alert } from '@/src/domain/alerts/alert';
import type { Remedy } from '@/src/domain/visit-records/recordActions';
import type { Visit } from '@/src/domain/visits/visit';

import { CancelVisitSheet } from '../rota/CancelVisitSheet';
import { CloseVisitSheet } from './CloseVisitSheet';
import { RebookVisitSheet } from './RebookVisitSheet';
import { RecordAttendanceSheet } from './RecordAttendanceSheet';

interface RemedySheetProps {
  remedy: Remedy;
  visit: Visit;
  cannotStartAlert?: Alert;
  onClose: () => void;
}

export function RemedySheet({ remedy, cannotStartAlert, ...sheetProps }: RemedySheetProps) {
  switch (remedy) {
    case 'rebook':
      return <RebookVisitSheet {...sheetProps} />;
    case 'recordAttendance':
      return <RecordAttendanceSheet cannotStartAlert={cannotStartAlert} {...sheetProps} />;
    case 'close':
      return <CloseVisitSheet {...sheetProps} />;
    case 'cancel':
      return <CancelVisitSheet {...sheetProps} />;
  }
}
