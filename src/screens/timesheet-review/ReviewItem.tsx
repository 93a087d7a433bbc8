import { compact } from 'es-toolkit/array/compact';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { FieldRow } from '@/src/components/form/FieldRow';
import { Avatar } from '@/src/components/shared/Avatar';
import { Button } from '@/src/components/shared/Button';
import { Chip } from '@/src/components/shared/Chip';
import { ListItem } from '@/src/components/shared/ListItem';
import { Column, Row } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { spacing } from '@/src/design-system/tokens';
import { useIsLargeText } from '@/src/design-system/useIsLargeText';
import { formatRecordedTime, formatReviewTimes, getReviewLabels } from '@/src/domain/pay/formatPay';
import { getRecordedMinutes, type TimesheetReview } from '@/src/domain/pay/timesheetReview';
import { REJECTION_MESSAGES } from '@/src/domain/sync/rejection';
import { formatShortDay } from '@/src/domain/time/format';
import { useClientById } from '@/src/hooks/useClientsById';
import { useGetStaffName } from '@/src/hooks/useGetStaffName';
import { useTimeZone } from '@/src/hooks/useProfile';

const BUTTON_LABELS: Record<TimesheetReview['kind'], { accept: string; correct: string }> = {
  line: { accept: 'Accept', correct: 'Adjust' },
  rejection: { accept: 'No extra pay', correct: 'Add pay' },
  in_progress: { accept: 'Pay later', correct: 'Close visit' },
};

interface ReviewItemProps {
  review: TimesheetReview;
  onAccept: () => Promise<void>;
  onCorrect: () => void;
}

export function ReviewItem({ review, onAccept, onCorrect }: ReviewItemProps) {
  const isLargeText = useIsLargeText();
  const timeZone = useTimeZone();
  const carerName = useGetStaffName()(review.staffId);
  const client = useClientById(review.clientId);
  const labels = BUTTON_LABELS[review.kind];
  const times = formatReviewTimes(review, timeZone);
  const dayAndTimes = compact([formatShortDay(review.date), times]).join(
    isLargeText ? '\n' : ' · ',
  );

  return (
    <Column gap="md" style={styles.item}>
      <ListItem
        isCompact
        leading={<Avatar name={carerName} />}
        title={carerName}
        subtitle={compact([client && `Visiting ${client.name}`, dayAndTimes]).join('\n')}
        onPress={
          review.clientId ? () => router.push(`/visit-records/${review.visitId}`) : undefined
        }
      />
      <Column gap="sm">
        <Row gap="sm" wrap>
          {getReviewLabels(review).map((label) => (
            <Chip key={label} tone="warning" icon="flag" label={label} />
          ))}
        </Row>
        <Text variant="meta" color="text">
          {compact([
            review.rejectionReason && REJECTION_MESSAGES[review.rejectionReason],
            formatRecordedTime(getRecordedMinutes(review), review.plannedMinutes),
          ]).join('\n')}
        </Text>
      </Column>
      <FieldRow>
        <Button isCompact variant="secondary" label={labels.correct} onPress={onCorrect} />
        <Button
          isCompact
          variant={review.kind === 'line' ? 'primary' : 'secondary'}
          label={labels.accept}
          onPress={onAccept}
        />
      </FieldRow>
    </Column>
  );
}

const styles = StyleSheet.create({ item: { paddingVertical: spacing.lg } });
