import { Button } from '@/src/components/shared/Button';
import { ModalSheet } from '@/src/components/shared/ModalSheet';
import { Text } from '@/src/design-system/Text';
import type { CarePlan } from '@/src/domain/clients/carePlan';

import { VersionChanges } from './VersionChanges';

interface NewerVersionSheetProps {
  carePlan: CarePlan;
  /** The version that the draft started from. */
  baseVersion: number;
  /** Called when the manager agrees that their draft may replace `carePlan`. */
  onAccept: () => void;
  onClose: () => void;
}

export function NewerVersionSheet({
  carePlan,
  baseVersion,
  onAccept,
  onClose,
}: NewerVersionSheetProps) {
  return (
    <ModalSheet
      title={`Changes in version ${carePlan.version}`}
      onClose={onClose}
      footer={<Button label="Continue with my draft" onPress={onAccept} />}
    >
      <Text color="muted">
        These changes are not in your draft. Before you save, add those you want to keep. Press and
        hold to copy one.
      </Text>
      <VersionChanges carePlan={carePlan} earlierVersion={baseVersion} />
    </ModalSheet>
  );
}
