import { useState, type ComponentProps } from 'react';

import { SubmitButton } from '@/src/components/data/SubmitButton';
import { CardList } from '@/src/components/shared/CardList';
import { CountTabs } from '@/src/components/shared/CountTabs';
import { EmptyState } from '@/src/components/shared/EmptyState';
import { IconButton } from '@/src/components/shared/IconButton';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { Screen } from '@/src/components/shared/Screen';
import { Text } from '@/src/design-system/Text';
import {
  getNewRecords,
  isPinNeeded,
  selectRows,
  type ImportKind,
  type ImportPreview,
  type PreviewRow,
} from '@/src/domain/imports/importPreview';
import { formatCount } from '@/src/domain/text/format';

import { IMPORT_APPEARANCES, IMPORT_OFFLINE_MESSAGE } from './importAppearance';
import { PreviewRowItem } from './PreviewRowItem';

type RowStatus = PreviewRow['status'];

/** The first tab that has rows is selected initially. */
const TABS = [
  { value: 'invalid', label: 'To fix', tone: 'danger' },
  { value: 'new', label: 'To add', tone: 'success' },
  { value: 'skipped', label: 'To skip', tone: 'neutral' },
] as const;

const EMPTY_STATES: Record<RowStatus, ComponentProps<typeof EmptyState>> = {
  invalid: {
    icon: 'check',
    tone: 'success',
    title: 'Nothing to fix',
    message: 'Every row could be read.',
  },
  new: {
    icon: 'table',
    tone: 'neutral',
    title: 'Nothing to add',
    message: 'Every row needs fixing or is here already.',
  },
  skipped: {
    icon: 'forward',
    tone: 'neutral',
    title: 'Nothing to skip',
    message: 'No row is repeated or here already.',
  },
};

export interface PreviewStepProps {
  kind: ImportKind;
  fileName: string;
  preview: ImportPreview;
  onChooseFile: () => Promise<void>;
  onConfirm: () => void;
}

export function PreviewStep({
  kind,
  fileName,
  preview,
  onChooseFile,
  onConfirm,
}: PreviewStepProps) {
  const { screenTitle, formatRecordCount } = IMPORT_APPEARANCES[kind];
  const tabs = TABS.map((tab) => {
    const count = selectRows(preview, tab.value).length;
    return { ...tab, count, tone: count > 0 ? tab.tone : 'neutral' };
  });
  const [status, setStatus] = useState(tabs.find((tab) => tab.count > 0)?.value ?? 'new');
  const records = getNewRecords(preview);
  const invalidCount = selectRows(preview, 'invalid').length;
  const missingPinCount = records.filter(isPinNeeded).length;

  return (
    <Screen
      title={screenTitle}
      subtitle={fileName}
      isScrollable={false}
      headerActions={
        records.length > 0 && (
          <IconButton icon="folder-open" label="Choose another file" onPress={onChooseFile} />
        )
      }
      footer={
        records.length > 0 ? (
          <>
            <Text variant="meta" align="center">
              {invalidCount > 0
                ? `${formatCount(invalidCount, 'row')} to fix will be left out`
                : 'Nothing is saved yet'}
            </Text>
            <SubmitButton
              label={`Add ${formatRecordCount(records.length)}`}
              failure={null}
              offlineMessage={IMPORT_OFFLINE_MESSAGE}
              onPress={onConfirm}
            />
          </>
        ) : (
          <SubmitButton
            label="Choose another file"
            icon="folder-open"
            failure={null}
            offlineMessage={IMPORT_OFFLINE_MESSAGE}
            onPress={onChooseFile}
          />
        )
      }
    >
      <CardList
        items={selectRows(preview, status)}
        getKey={(row) => String(row.rowNumber)}
        renderItem={(row) => <PreviewRowItem row={row} />}
        emptyState={<EmptyState {...EMPTY_STATES[status]} />}
        header={
          <>
            <CountTabs options={tabs} value={status} onChange={setStatus} />
            {preview.notices.map((notice) => (
              <InlineMessage key={notice} tone="info" message={notice} />
            ))}
            {status === 'new' && missingPinCount > 0 && (
              <InlineMessage
                tone="warning"
                icon="location-dot"
                message={`Only the town was found for ${formatCount(missingPinCount, 'client')}. You can place each pin after importing.`}
              />
            )}
          </>
        }
      />
    </Screen>
  );
}
