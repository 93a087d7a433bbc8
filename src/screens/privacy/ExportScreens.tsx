import { useLocalSearchParams } from 'expo-router';

import { RecordLoader } from '@/src/components/data/RecordLoader';
import { SubmitButton } from '@/src/components/data/SubmitButton';
import { Card } from '@/src/components/shared/Card';
import { IconCircle } from '@/src/components/shared/IconCircle';
import { ProgressCard } from '@/src/components/shared/ProgressCard';
import { Screen } from '@/src/components/shared/Screen';
import { SectionHeader } from '@/src/components/shared/SectionHeader';
import type { IconName } from '@/src/design-system/Icon';
import { Row } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import type { Tone } from '@/src/design-system/themes';
import { CLIENTS } from '@/src/domain/clients/client';
import { splitAddress } from '@/src/domain/clients/formatClient';
import { EXPORT_OMISSIONS, type DataSubject } from '@/src/domain/privacy/dataExport';
import { STAFF } from '@/src/domain/staff/staff';
import {
  getDataSections,
  getDownloadProgress,
  isDownloadComplete,
} from '@/src/services/privacy/dataDownload';

import { ExportResult } from './ExportResult';
import { SubjectCard } from './SubjectCard';
import { useDataDownload } from './useDataDownload';

const TITLE = 'Export data';

const EXPORT_CONTENTS: Record<DataSubject['kind'], string[]> = {
  client: [
    'Personal details, care plans and assessments',
    'Every visit, task, note, log and alert',
    'Charges, and who changed their records',
  ],
  staff: [
    'Personal details, availability, visits and alerts',
    'Timesheets, pay and messages to Management',
    'Location history and notifications',
  ],
};

export function ExportClientScreen() {
  const { clientId } = useLocalSearchParams<{ clientId: string }>();
  return (
    <RecordLoader collection={CLIENTS} id={clientId} title={TITLE}>
      {({ id, name, address }) => (
        <SubjectExport
          key={id}
          subject={{ kind: 'client', id }}
          name={name}
          detail={splitAddress(address).street}
        />
      )}
    </RecordLoader>
  );
}

export function ExportStaffScreen() {
  const { staffId } = useLocalSearchParams<{ staffId: string }>();
  return (
    <RecordLoader collection={STAFF} id={staffId} title={TITLE}>
      {({ id, displayName, email }) => (
        <SubjectExport key={id} subject={{ kind: 'staff', id }} name={displayName} detail={email} />
      )}
    </RecordLoader>
  );
}

interface SubjectExportProps {
  subject: DataSubject;
  name: string;
  detail: string;
}

function SubjectExport({ subject, name, detail }: SubjectExportProps) {
  const { download, failure, runDownload } = useDataDownload(subject);
  if (download && isDownloadComplete(download)) {
    return <ExportResult kind={subject.kind} name={name} sections={getDataSections(download)} />;
  }

  return (
    <Screen
      title={TITLE}
      subtitle="Recorded in the audit log"
      footer={
        <SubmitButton
          icon="file-export"
          label={download && failure ? 'Carry on' : 'Prepare export'}
          failure={failure}
          offlineMessage="Exporting needs a connection."
          onPress={runDownload}
        />
      }
    >
      <SubjectCard name={name} detail={detail} />
      {download && (
        <ProgressCard
          title={failure ? 'Export paused' : 'Collecting their records'}
          detail="Keep this screen open"
          progress={getDownloadProgress(download)}
        />
      )}
      <SectionHeader title="Included" />
      <BulletCard icon="check" tone="success" lines={EXPORT_CONTENTS[subject.kind]} />
      <SectionHeader title="Left out" />
      <BulletCard icon="minus" tone="neutral" lines={EXPORT_OMISSIONS[subject.kind]} />
    </Screen>
  );
}

function BulletCard({ icon, tone, lines }: { icon: IconName; tone: Tone; lines: string[] }) {
  return (
    <Card gap="md">
      {lines.map((line) => (
        <Row key={line} gap="md">
          <IconCircle icon={icon} tone={tone} size="small" />
          <Text flex={1}>{line}</Text>
        </Row>
      ))}
    </Card>
  );
}
