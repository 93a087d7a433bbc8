import type { Position } from '../geo/positionFix';
import type { ActionRequest } from '../sync/pendingAction';
import type { Visit } from '../visits/visit';
import type { AlertDetails } from './alertForm';

/** What the device has reported so far. An alert never waits for either value. */
export interface DeviceReadings {
  position: Position | null;
  batteryPercent: number | null;
}

interface AlertCircumstances extends DeviceReadings {
  visit: Visit | undefined;
  /** True during a shift or a visit. */
  isOnDuty: boolean;
}

/** Off duty, the position is included only in the categories whose purpose is to report it. */
export function createAlertRequest(
  details: AlertDetails,
  { visit, isOnDuty, position, batteryPercent }: AlertCircumstances,
): ActionRequest {
  const includesPosition =
    isOnDuty || details.category === 'sos' || details.category === 'cannot_start';
  return {
    kind: 'raiseAlert',
    payload: {
      ...details,
      visitId: visit?.id ?? null,
      clientId: visit?.clientId ?? null,
      position: includesPosition ? position : null,
      batteryPercent,
    },
  };
}
