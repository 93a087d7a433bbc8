import { useState } from 'react';

import { Button } from '@/src/components/shared/Button';
import { useIsNarrowLayout } from '@/src/components/shared/useIsNarrowLayout';
import { Row } from '@/src/design-system/layout';
import { ALERT_CATEGORY_LABELS } from '@/src/domain/alerts/alert';
import type { VisitWithClient } from '@/src/hooks/useVisitWithClient';

import { CannotStartSheet } from './CannotStartSheet';
import { NoAnswerSheet } from './NoAnswerSheet';

export function ArrivalProblemLinks({ visit, client }: VisitWithClient) {
  const [openSheet, setOpenSheet] = useState<'cannotStart' | 'noAnswer' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const isNarrow = useIsNarrowLayout();

  return (
    <Row justify="space-around" wrap>
      <Button
        variant="text"
        label={isNarrow ? "I can't start" : "I can't start this visit"}
        onPress={() => setOpenSheet('cannotStart')}
      />
      <Button
        variant="text"
        label={isNarrow ? 'No answer' : ALERT_CATEGORY_LABELS.no_answer}
        onPress={() => setOpenSheet('noAnswer')}
      />
      {openSheet === 'cannotStart' && <CannotStartSheet visit={visit} onClose={closeSheet} />}
      {openSheet === 'noAnswer' && (
        <NoAnswerSheet visit={visit} client={client} onClose={closeSheet} />
      )}
    </Row>
  );
}
