import type { EditScope } from '@/src/domain/rota/rotaCallables';
import type { LocalDate } from '@/src/domain/schema/fields';
import { formatShortDay } from '@/src/domain/time/format';

import { Field } from '../form/Field';
import type { Option } from '../shared/option';
import { SegmentedControl } from '../shared/SegmentedControl';

const LABEL = 'Apply to';
const OPTIONS: Option<EditScope>[] = [
  { value: 'visit', label: 'This visit' },
  { value: 'following', label: 'This and following' },
];

interface EditScopeInputProps {
  value: EditScope;
  onChange: (scope: EditScope) => void;
  /** The date from which the scope `following` applies. Without it there is no hint. */
  seriesDate?: LocalDate;
}

export function EditScopeInput({ value, onChange, seriesDate }: EditScopeInputProps) {
  const followingHint =
    seriesDate &&
    `From ${formatShortDay(seriesDate)}. Later visits that were changed separately stay as they are.`;
  return (
    <Field label={LABEL} hint={value === 'following' ? followingHint : undefined}>
      <SegmentedControl aria-label={LABEL} options={OPTIONS} value={value} onChange={onChange} />
    </Field>
  );
}
