import type { EditScope } from '@/src/domain/rota/rotaCallables';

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
  /** Shown while `value` is `following`. */
  followingHint?: string;
}

export function EditScopeInput({ value, onChange, followingHint }: EditScopeInputProps) {
  return (
    <Field label={LABEL} hint={value === 'following' ? followingHint : undefined}>
      <SegmentedControl aria-label={LABEL} options={OPTIONS} value={value} onChange={onChange} />
    </Field>
  );
}
