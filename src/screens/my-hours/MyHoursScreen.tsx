import { useState } from 'react';

import { CarerHoursList } from '@/src/components/pay/CarerHoursList';
import { LineListItem } from '@/src/components/pay/LineListItem';
import { Card } from '@/src/components/shared/Card';
import { IconButton } from '@/src/components/shared/IconButton';
import { Screen } from '@/src/components/shared/Screen';
import { Row } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { formatWeekRange } from '@/src/domain/diary/formatDiary';
import { getWeekPeriod } from '@/src/domain/pay/period';
import type { TimesheetLine } from '@/src/domain/pay/timesheetLine';
import { addLocalDays } from '@/src/domain/time/zonedTime';
import { useToday } from '@/src/hooks/useNow';
import { useProfile } from '@/src/hooks/useProfile';
import { useRecord } from '@/src/hooks/useRecords';

export function MyHoursScreen() {
  const { staff } = useProfile();
  const today = useToday();
  const [week, setWeek] = useState(getWeekPeriod(today));

  return (
    <Screen isScrollable={false} title="My hours">
      <Card padding="none">
        <Row>
          <IconButton
            isRepeatable
            variant="plain"
            icon="chevron-left"
            label="Previous week"
            onPress={() => setWeek(getWeekPeriod(addLocalDays(week.startDate, -1)))}
          />
          <Text variant="bodyStrong" align="center" flex={1} aria-live="polite">
            {formatWeekRange(week.endDate, today)}
          </Text>
          <IconButton
            isRepeatable
            variant="plain"
            icon="chevron-right"
            label="Next week"
            isDisabled={week.endDate >= today}
            onPress={() => setWeek(getWeekPeriod(addLocalDays(week.endDate, 1)))}
          />
        </Row>
      </Card>
      <CarerHoursList
        staffId={staff.id}
        period={week}
        renderLine={(line) => <OwnLineItem line={line} />}
      />
    </Screen>
  );
}

/** The cache names only the clients whom the carer may still see. */
function OwnLineItem({ line }: { line: TimesheetLine }) {
  const client = useRecord('clients', line.clientId);
  return <LineListItem line={line} clientName={client?.name} />;
}
