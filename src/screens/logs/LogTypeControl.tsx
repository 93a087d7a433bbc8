import { SegmentedControl } from '@/src/components/shared/SegmentedControl';
import { LOG_TYPE_LABELS, logTypeSchema, type LogType } from '@/src/domain/logs/observationLog';

export const DEFAULT_LOG_TYPE: LogType = 'pain';

const SHORT_LABELS = { ...LOG_TYPE_LABELS, temperature: 'Temp' };
const OPTIONS = logTypeSchema.options.map((type) => ({ value: type, label: SHORT_LABELS[type] }));

export function LogTypeControl(props: { value: LogType; onChange: (type: LogType) => void }) {
  return <SegmentedControl aria-label="Type of log" options={OPTIONS} {...props} />;
}
