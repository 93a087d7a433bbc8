import type { IconName } from '@/src/design-system/Icon';
import { Row } from '@/src/design-system/layout';
import type { Tone } from '@/src/design-system/themes';
import type { ClientWarning } from '@/src/domain/clients/client';
import { formatWarning } from '@/src/domain/clients/formatClient';

import { Chip } from '../shared/Chip';

const WARNING_APPEARANCES: Record<ClientWarning['kind'], { icon: IconName; tone: Tone }> = {
  allergy: { icon: 'triangle-exclamation', tone: 'danger' },
  falls_risk: { icon: 'person-falling', tone: 'warning' },
  dnacpr: { icon: 'heart-circle-xmark', tone: 'purple' },
  other: { icon: 'circle-exclamation', tone: 'warning' },
};

export function WarningChips({ warnings }: { warnings: readonly ClientWarning[] }) {
  if (warnings.length === 0) return null;
  return (
    <Row gap="sm" wrap>
      {warnings.map((warning, index) => (
        <Chip key={index} label={formatWarning(warning)} {...WARNING_APPEARANCES[warning.kind]} />
      ))}
    </Row>
  );
}
