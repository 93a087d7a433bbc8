import { router } from 'expo-router';
import { useState } from 'react';

import { Button, type LabeledAction } from '@/src/components/shared/Button';
import { Card } from '@/src/components/shared/Card';
import { CardList } from '@/src/components/shared/CardList';
import { IconCircle } from '@/src/components/shared/IconCircle';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { Screen } from '@/src/components/shared/Screen';
import { Column } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import {
  isPinNeeded,
  selectRows,
  type ImportKind,
  type ImportPreview,
  type ImportRecord,
} from '@/src/domain/imports/importPreview';
import { countWeeklyVisits } from '@/src/domain/imports/importRecords';
import { formatCount } from '@/src/domain/text/format';

import { IMPORT_APPEARANCES } from './importAppearance';
import { MissingPinList } from './MissingPinList';
import { PreviewRowItem } from './PreviewRowItem';

const NEXT_ACTIONS: Record<ImportKind, LabeledAction> = {
  staff: { label: 'Next: import clients', onPress: () => router.replace('/import/clients') },
  clients: { label: 'Next: import visits', onPress: () => router.replace('/import/visits') },
  visits: { label: 'Open the rota', onPress: () => router.dismissTo('/rota') },
};

interface ResultStepProps {
  kind: ImportKind;
  fileName: string;
  preview: ImportPreview;
  savedRecords: ImportRecord[];
}

export function ResultStep({ kind, fileName, preview, savedRecords }: ResultStepProps) {
  const { screenTitle, formatRecordCount } = IMPORT_APPEARANCES[kind];
  const invalidRows = selectRows(preview, 'invalid');
  const skippedCount = preview.rows.length - invalidRows.length - savedRecords.length;
  const hasMissingPins = savedRecords.some(isPinNeeded);
  const [isPinListShown, setIsPinListShown] = useState(hasMissingPins);
  const toggleAction = {
    label: isPinListShown ? 'Show' : 'Hide',
    onPress: () => setIsPinListShown(!isPinListShown),
  };

  const summary = (
    <>
      <Card padding="xl">
        <Column gap="sm" align="center">
          <IconCircle size="huge" tone="success" icon="check" />
          <Text role="heading" aria-live="polite" variant="title" align="center">
            {formatRecordCount(savedRecords.length)} added
          </Text>
          <Text color="muted" align="center">
            {describeResult(kind, savedRecords)}
          </Text>
        </Column>
      </Card>
      {skippedCount > 0 && (
        <InlineMessage icon="forward" message={`${formatCount(skippedCount, 'row')} skipped`} />
      )}
      {invalidRows.length > 0 && (
        <InlineMessage
          tone="warning"
          message={`${formatCount(invalidRows.length, 'row')} left out. Fix the file and import it again: nothing is added twice.`}
          action={hasMissingPins ? toggleAction : undefined}
        />
      )}
    </>
  );

  return (
    <Screen
      title={screenTitle}
      subtitle={fileName}
      isScrollable={false}
      footer={<Button {...NEXT_ACTIONS[kind]} />}
    >
      {isPinListShown ? (
        <MissingPinList header={summary} />
      ) : (
        <CardList
          header={summary}
          items={invalidRows}
          getKey={(row) => String(row.rowNumber)}
          renderItem={(row) => <PreviewRowItem row={row} />}
        />
      )}
    </Screen>
  );
}

function describeResult(kind: ImportKind, savedRecords: ImportRecord[]): string {
  switch (kind) {
    case 'staff':
      return 'They can sign in now, but haven’t been told. Let them know, or share each invitation from Staff.';
    case 'clients':
      return 'You can now plan their visits and write their care plans.';
    case 'visits':
      return `That is ${formatCount(countWeeklyVisits(savedRecords), 'visit')} a week. The rota is kept filled four weeks ahead.`;
  }
}
