import { useState } from 'react';

import { QueryPlaceholder } from '@/src/components/data/QueryPlaceholder';
import { Button } from '@/src/components/shared/Button';
import { Card } from '@/src/components/shared/Card';
import { Divider } from '@/src/components/shared/Divider';
import { IconCircle } from '@/src/components/shared/IconCircle';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { ListItem } from '@/src/components/shared/ListItem';
import { ProgressCard } from '@/src/components/shared/ProgressCard';
import { SectionHeader } from '@/src/components/shared/SectionHeader';
import { Statistic, StatisticRow } from '@/src/components/shared/Statistic';
import { useSession } from '@/src/context/SessionContext';
import { Text } from '@/src/design-system/Text';
import type { ExportFile } from '@/src/domain/pay/exportFile';
import { formatMoney } from '@/src/domain/pay/money';
import type { PayExport } from '@/src/domain/pay/payExport';
import { formatCount, formatNumber } from '@/src/domain/text/format';
import { useFetchedData } from '@/src/hooks/useFetchedData';
import { useFormatByline } from '@/src/hooks/useFormatByline';
import { useShareFile } from '@/src/hooks/useShareFile';
import { fetchExportContent } from '@/src/services/pay/fetchExportContent';

const EXPORT_TEXTS = {
  payroll: {
    recipients: 'Carers',
    advice: 'These files never change. A late visit or adjustment goes into your next export.',
  },
  invoice: {
    recipients: 'Invoices',
    advice:
      'In Xero, open your sales invoices, choose Import and pick the file. The amounts exclude tax.',
  },
};

export function CompleteExport({ payExport }: { payExport: PayExport }) {
  const { database } = useSession();
  const formatByline = useFormatByline();
  const [downloadProgress, setDownloadProgress] = useState(0);
  const { kind, id, entryCount, createdAt, authorId } = payExport;
  const content = useFetchedData({
    queryKey: ['exportContent', kind, id],
    queryFn: () => fetchExportContent(database, payExport, setDownloadProgress),
  });
  if (!content.data) {
    return (
      <QueryPlaceholder
        queries={[content]}
        skeleton={
          <ProgressCard
            title="Getting your files"
            detail={formatCount(entryCount, 'line')}
            progress={downloadProgress}
          />
        }
      />
    );
  }

  const { visitCount, recipientCount, totalPence, unpricedRowCount, files } = content.data;
  return (
    <>
      <Card>
        <ListItem
          isCompact
          leading={<IconCircle icon="check" tone="success" />}
          title="Ready to share"
          subtitle={formatByline({ recordedAt: createdAt, authorId })}
        />
        <Divider />
        <StatisticRow>
          <Statistic label={EXPORT_TEXTS[kind].recipients} value={formatNumber(recipientCount)} />
          <Statistic label="Visits" value={formatNumber(visitCount)} />
          {totalPence !== null && <Statistic label="Total" value={formatMoney(totalPence)} />}
        </StatisticRow>
      </Card>
      {unpricedRowCount > 0 && (
        <InlineMessage
          tone="warning"
          message={`${formatCount(unpricedRowCount, 'line')} had no pay rate, so only time and miles are given.`}
        />
      )}
      <SectionHeader title="Files" detail="CSV" />
      {files.map((file, index) => (
        <FileCard key={file.name} file={file} isPrimary={index === 0} />
      ))}
      <Text variant="meta" align="center">
        {EXPORT_TEXTS[kind].advice}
      </Text>
    </>
  );
}

function FileCard({ file, isPrimary }: { file: ExportFile; isPrimary: boolean }) {
  const shareFile = useShareFile();

  return (
    <Card>
      <ListItem
        isCompact
        title={file.title}
        subtitle={file.description}
        action={
          <Button
            isCompact
            variant={isPrimary ? 'primary' : 'secondary'}
            icon="arrow-up-from-bracket"
            label="Share"
            aria-label={`Share ${file.title}`}
            onPress={() =>
              shareFile({ name: file.name, mimeType: 'text/csv', text: file.buildText() })
            }
          />
        }
      />
    </Card>
  );
}
