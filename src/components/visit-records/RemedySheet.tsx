import type { Remedy } from '@/src/domain/visit-records/recordActions';
import type { Visit } from '@/src/domain/visits/visit';

import { CancelVisitSheet } from '../rota/CancelVisitSheet';
import { CloseVisitSheet } from './CloseVisitSheet';
import { RebookVisitSheet } from './RebookVisitSheet';
import { RecordAttendanceSheet } from './RecordAttendanceSheet';

interface RemedySheetProps {
  remedy: Remedy;
  visit: Visit;
  /** When the carer reported being at the door, if they did. */
  reportedArrival?: Date;
  onClose: () => void;
}

export function RemedySheet({ remedy, reportedArrival, ...sheetProps }: RemedySheetProps) {
  switch (remedy) {
    case 'rebook':
      return <RebookVisitSheet {...sheetProps} />;
    case 'recordAttendance':
      return <RecordAttendanceSheet initialArrival={reportedArrival} {...sheetProps} />;
    case 'close':
      return <CloseVisitSheet {...sheetProps} />;
    case 'cancel':
      return <CancelVisitSheet {...sheetProps} />;
  }
}
