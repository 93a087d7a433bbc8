import { partition } from 'es-toolkit/array/partition';

import { Button } from '@/src/components/shared/Button';
import { Card } from '@/src/components/shared/Card';
import { IconCircle } from '@/src/components/shared/IconCircle';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { ListCard } from '@/src/components/shared/ListCard';
import { ListItem } from '@/src/components/shared/ListItem';
import { Screen } from '@/src/components/shared/Screen';
import { SectionHeader } from '@/src/components/shared/SectionHeader';
import { useSnackbar } from '@/src/components/shared/Snackbar';
import { useServices } from '@/src/context/ServicesContext';
import { FILE_LIMITS_TEXT } from '@/src/domain/imports/importFile';
import type { ImportKind } from '@/src/domain/imports/importPreview';
import {
  formatTemplateCsv,
  TEMPLATE_COLUMNS,
  type TemplateColumn,
} from '@/src/domain/imports/templates';
import { useIsOnline } from '@/src/hooks/useSyncState';

import { IMPORT_APPEARANCES } from './importAppearance';

interface ChooseFileStepProps {
  kind: ImportKind;
  /** The file that was last refused, and why. */
  failure?: { fileName?: string; message: string };
  onChooseFile: () => Promise<void>;
}

export function ChooseFileStep({ kind, failure, onChooseFile }: ChooseFileStepProps) {
  const { files } = useServices();
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const { icon, tone, screenTitle, rowTitle } = IMPORT_APPEARANCES[kind];
  const [requiredColumns, optionalColumns] = partition(
    TEMPLATE_COLUMNS[kind],
    (column) => column.isRequired === true,
  );

  async function shareTemplate(): Promise<void> {
    try {
      const text = formatTemplateCsv(kind);
      await files.shareFile({ name: `homeround-${kind}.csv`, mimeType: 'text/csv', text });
    } catch {
      showSnackbar({ tone: 'danger', message: 'The template couldn’t be shared. Try again.' });
    }
  }

  return (
    <Screen
      title={screenTitle}
      subtitle={failure?.fileName}
      footer={
        <>
          {isOnline && failure && <InlineMessage tone="danger" message={failure.message} />}
          {!isOnline && (
            <InlineMessage tone="warning" icon="cloud" message="Importing needs a connection." />
          )}
          <Button
            label={failure ? 'Choose a file again' : 'Choose a file'}
            icon="folder-open"
            isDisabled={!isOnline}
            onPress={onChooseFile}
          />
        </>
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
