import { xor } from 'es-toolkit/array/xor';
import { sumBy } from 'es-toolkit/math/sumBy';
import { useState } from 'react';

import { Checkbox } from '@/src/components/form/Checkbox';
import { Button } from '@/src/components/shared/Button';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { ListCard } from '@/src/components/shared/ListCard';
import type { Option } from '@/src/components/shared/option';
import { Screen } from '@/src/components/shared/Screen';
import { SectionHeader } from '@/src/components/shared/SectionHeader';
import { SegmentedControl } from '@/src/components/shared/SegmentedControl';
import { Text } from '@/src/design-system/Text';
import {
  EXPORT_OMISSIONS,
  type DataSection,
  type DataSubject,
} from '@/src/domain/privacy/dataExport';
import { buildHtmlFile, buildJsonFile } from '@/src/domain/privacy/dataExportFiles';
import { formatCount } from '@/src/domain/text/format';
import { useToday } from '@/src/hooks/useNow';
import { useProfile } from '@/src/hooks/useProfile';
import { useShareFile } from '@/src/hooks/useShareFile';

const FORMATS = {
  html: { buildFile: buildHtmlFile, hint: 'A page that opens in any browser and can be printed.' },
  json: { buildFile: buildJsonFile, hint: 'A JSON file, for moving the data to another system.' },
};
type Format = keyof typeof FORMATS;

const FORMAT_OPTIONS: Option<Format>[] = [
  { value: 'html', label: 'Readable copy' },
  { value: 'json', label: 'Data file' },
];

const REVIEW_ADVICE: Record<DataSubject['kind'], string> = {
  client:
    'Read it before you pass it on. Contacts, notes and safeguarding alerts can be about other people.',
  staff: 'Read it before you pass it on. Messages and notes can name clients or colleagues.',
};

interface ExportResultProps {
  kind: DataSubject['kind'];
  name: string;
  sections: DataSection[];
}

export function ExportResult({ kind, name, sections }: ExportResultProps) {
  const { organisation } = useProfile();
  const today = useToday();
  const shareFile = useShareFile();
  const [format, setFormat] = useState<Format>('html');
  const [excludedTitles, setExcludedTitles] = useState<string[]>([]);
  const includedSections = sections.filter(({ title }) => !excludedTitles.includes(title));
  const recordCount = sumBy(includedSections, (section) => section.records.length);

  function shareExport(): Promise<void> {
    const file = FORMATS[format].buildFile({
      subjectName: name,
      organisationName: organisation.name,
      exportedOn: today,
      timeZone: organisation.timeZone,
      omissions: EXPORT_OMISSIONS[kind],
      sections: includedSections,
    });
    return shareFile(file);
  }

  return (
    <Screen
      title="Ready to share"
      subtitle={name}
      footer={
        <>
          {recordCount === 0 && <InlineMessage message="Tick at least one section to share." />}
          <Button
            icon="arrow-up-from-bracket"
            label="Share file"
            isDisabled={recordCount === 0}
            onPress={shareExport}
          />
        </>
      }
    >
      <InlineMessage tone="warning" icon="eye" message={REVIEW_ADVICE[kind]} />
      <SegmentedControl
        aria-label="Format"
        options={FORMAT_OPTIONS}
        value={format}
        onChange={setFormat}
      />
      <Text variant="meta">{FORMATS[format].hint}</Text>
      <SectionHeader title="In the file" detail={formatCount(recordCount, 'record')} />
      <ListCard>
        {sections.map(({ title, records }) => (
          <Checkbox
            key={title}
            label={title}
            hint={formatCount(records.length, 'record')}
            value={!excludedTitles.includes(title)}
            onChange={() => setExcludedTitles((titles) => xor(titles, [title]))}
          />
        ))}
      </ListCard>
      <Text variant="meta" align="center">
        The file is removed from this phone when Homeround next starts or you sign out.
      </Text>
    </Screen>
  );
}
