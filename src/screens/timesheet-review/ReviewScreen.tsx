import { partition } from 'es-toolkit/array/partition';
import { useState } from 'react';

import { QueryPlaceholder } from '@/src/components/data/QueryPlaceholder';
import { useInProgressReviews } from '@/src/components/pay/useInProgressReviews';
import { navigateBack } from '@/src/components/shared/BackButton';
import { CardList } from '@/src/components/shared/CardList';
import { EmptyState } from '@/src/components/shared/EmptyState';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { Screen } from '@/src/components/shared/Screen';
import { useSnackbar } from '@/src/components/shared/Snackbar';
import { useSession } from '@/src/context/SessionContext';
import { ACCEPT_TIMESHEET_REVIEW } from '@/src/domain/pay/payCallables';
import { isOverrunning, type TimesheetReview } from '@/src/domain/pay/timesheetReview';
import { formatCount } from '@/src/domain/text/format';
import { formatDateWithYear } from '@/src/domain/time/format';
import { useCallable } from '@/src/hooks/useCallable';
import { useNow } from '@/src/hooks/useNow';
import { usePagedQuery } from '@/src/hooks/usePagedQuery';
import { useRouteDate } from '@/src/hooks/useRouteDate';
import { buildOpenReviewsQuery } from '@/src/services/firestore/queries/pay';

import { ReviewCorrectionSheet } from './ReviewCorrectionSheet';
import { ReviewItem } from './ReviewItem';

export function ReviewScreen() {
  const { database } = useSession();
  const endDate = useRouteDate();
  const now = useNow(60_000);
  const showSnackbar = useSnackbar();
  const { sendRequest } = useCallable(ACCEPT_TIMESHEET_REVIEW);
  const openReviews = usePagedQuery(buildOpenReviewsQuery(database, endDate));
  const inProgressReviews = useInProgressReviews(endDate);
  const [selectedReview, setSelectedReview] = useState<TimesheetReview | null>(null);
  const [isOnTimeListed, setIsOnTimeListed] = useState(false);
  const [overrunning, onTime] = partition(inProgressReviews.data ?? [], (review) =>
    isOverrunning(review, now),
  );

  async function acceptReview({ kind, visitId, staffId }: TimesheetReview): Promise<void> {
    const result = await sendRequest({ kind, visitId, staffId });
    showSnackbar(
      result.isSuccess
        ? { message: 'Visit checked' }
        : { message: result.failure.userMessage, tone: 'danger' },
    );
  }

  return (
    <Screen
      isScrollable={false}
      title="Visits to check"
      subtitle={`Up to ${formatDateWithYear(endDate)}`}
    >
      {openReviews.data && inProgressReviews.data ? (
        <CardList
          items={[...overrunning, ...openReviews.data, ...(isOnTimeListed ? onTime : [])]}
          getKey={(review) => review.id}
          renderItem={(review) => (
            // The key stops a recycled row from inheriting the spinner of another review's button.
            <ReviewItem
              key={review.id}
              review={review}
              onAccept={() => acceptReview(review)}
              onCorrect={() => setSelectedReview(review)}
            />
          )}
          emptyState={
            <EmptyState
              icon="check"
              tone="success"
              title="Nothing left to check"
              message="Every completed visit is ready to export."
              action={{ label: 'Done', onPress: navigateBack }}
            />
          }
          footer={
            onTime.length > 0 &&
            !isOnTimeListed && (
              <InlineMessage
                icon="clock"
                message={`${formatCount(onTime.length, 'visit is', 'visits are')} under way and on time`}
                action={{ label: 'Show', onPress: () => setIsOnTimeListed(true) }}
              />
            )
          }
          isLoadingMore={openReviews.isLoadingMore}
          onEndReached={openReviews.loadMore}
        />
      ) : (
        <QueryPlaceholder queries={[openReviews, inProgressReviews]} />
      )}
      {selectedReview && (
        <ReviewCorrectionSheet review={selectedReview} onClose={() => setSelectedReview(null)} />
      )}
    </Screen>
  );
}
