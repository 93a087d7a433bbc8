import { Chip } from '../shared/Chip';

export function SavedOnPhoneChip() {
  return <Chip tone="success" icon="check" label="Saved on this phone" />;
}
