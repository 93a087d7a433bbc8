import { partition } from 'es-toolkit/array/partition';

import { SubmitButton } from '@/src/components/data/SubmitButton';
import { Button } from '@/src/components/shared/Button';
import { Card } from '@/src/components/shared/Card';
import { IconCircle } from '@/src/components/shared/IconCircle';
import { ListCard } from '@/src/components/shared/ListCard';
import { ListItem } from '@/src/components/shared/ListItem';
import { Screen } from '@/src/components/shared/Screen';
import { SectionHeader } from '@/src/components/shared/SectionHeader';
import { FILE_LIMITS_TEXT } from '@/src/domain/imports/importFile';
import type { ImportKind } from '@/src/domain/imports/importPreview';
import {
  formatTemplateCsv,
  TEMPLATE_COLUMNS,
  type TemplateColumn,
} from '@/src/domain/imports/templates';
import { useShareFile } from '@/src/hooks/useShareFile';

import { IMPORT_APPEARANCES, IMPORT_OFFLINE_MESSAGE } from './importAppearance';

interface ChooseFileStepProps {
  kind: ImportKind;
  /** The file that was last refused, and why. */
  failure?: { fileName?: string; message: string };
  onChooseFile: () => Promise<void>;
}

export function ChooseFileStep({ kind, failure, onChooseFile }: ChooseFileStepProps) {
  const shareFile = useShareFile();
  const { icon, tone, screenTitle, rowTitle } = IMPORT_APPEARANCES[kind];
  const [requiredColumns, optionalColumns] = partition(
    TEMPLATE_COLUMNS[kind],
    (column) => column.isRequired === true,
  );

  function shareTemplate(): Promise<void> {
    const text = formatTemplateCsv(kind);
    return shareFile({ name: `homeround-${kind}.csv`, mimeType: 'text/csv', text });
  }

  return (
    <Screen
      title={screenTitle}
      subtitle={failure?.fileName}
      footer={
        <SubmitButton
          label={failure ? 'Choose a file again' : 'Choose a file'}
          icon="folder-open"
          failure={failure ? { userMessage: failure.message } : null}
          offlineMessage={IMPORT_OFFLINE_MESSAGE}
          onPress={onChooseFile}
        />
      }
    >
      <Card>
        <ListItem
          isCompact
          leading={<IconCircle size="large" icon={icon} tone={tone} />}
          title={rowTitle}
          subtitle={`Excel (.xlsx) or CSV, up to ${FILE_LIMITS_TEXT}, with columns in any order`}
        />
        <Button
          variant="secondary"
          icon="file-arrow-down"
          label="Get the template"
          onPress={shareTemplate}
        />
      </Card>
      <ColumnList title="Columns you need" columns={requiredColumns} />
      <ColumnList title="Columns you can add" columns={optionalColumns} />
    </Screen>
  );
}

function ColumnList({ title, columns }: { title: string; columns: TemplateColumn[] }) {
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {columns.map(({ heading, hint }) => (
          <ListItem key={heading} title={heading} subtitle={hint} />
        ))}
      </ListCard>
    </>
  );
}
