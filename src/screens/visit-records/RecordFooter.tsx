import { router } from 'expo-router';

import { Button } from '@/src/components/shared/Button';
import { Row } from '@/src/design-system/layout';
import type { RecordAction, Remedy } from '@/src/domain/visit-records/recordActions';
import type { Visit } from '@/src/domain/visits/visit';

interface RecordFooterProps {
  visit: Visit;
  actions: readonly RecordAction[];
  onSelect: (remedy: Remedy) => void;
}

export function RecordFooter({ visit, actions, onSelect }: RecordFooterProps) {
  return (
    <Row gap="sm" wrap>
      {actions.includes('recordAttendance') && (
        <Button
          isExpanded
          variant="secondary"
          label="Record attendance"
          onPress={() => onSelect('recordAttendance')}
        />
      )}
      {actions.includes('rebook') && (
        <Button isExpanded label="Rebook for now" onPress={() => onSelect('rebook')} />
      )}
      {actions.includes('edit') && (
        <Button
          isExpanded
          variant={actions.includes('rebook') ? 'secondary' : 'primary'}
          label="Edit visit"
          onPress={() => router.push(`/planning/visits/${visit.id}`)}
        />
      )}
      {actions.includes('close') && (
        <Button
          isExpanded
          variant="secondary"
          label="Close a forgotten visit"
          onPress={() => onSelect('close')}
        />
      )}
    </Row>
  );
}
