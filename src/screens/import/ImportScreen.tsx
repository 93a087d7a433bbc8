import { Redirect, useLocalSearchParams } from 'expo-router';

import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { Screen } from '@/src/components/shared/Screen';
import { ListSkeleton } from '@/src/components/shared/Skeleton';
import {
  getNewRecords,
  importKindSchema,
  type ImportKind,
} from '@/src/domain/imports/importPreview';

import { ChooseFileStep } from './ChooseFileStep';
import { IMPORT_APPEARANCES } from './importAppearance';
import { PreviewStep, type PreviewStepProps } from './PreviewStep';
import { ResultStep } from './ResultStep';
import { SavingStep } from './SavingStep';
import { useChunkedSave } from './useChunkedSave';
import { useFilePreview } from './useFilePreview';

export function ImportScreen() {
  const { data: kind } = importKindSchema.safeParse(useLocalSearchParams().kind);
  return kind ? <FileSteps key={kind} kind={kind} /> : <Redirect href="/import" />;
}

function FileSteps({ kind }: { kind: ImportKind }) {
  const { state, chooseFile } = useFilePreview(kind);

  switch (state.status) {
    case 'idle':
      return <ChooseFileStep kind={kind} onChooseFile={chooseFile} />;
    case 'failed':
      return <ChooseFileStep kind={kind} failure={state} onChooseFile={chooseFile} />;
    case 'pending':
      return (
        <Screen title={IMPORT_APPEARANCES[kind].screenTitle} subtitle={state.fileName}>
          <InlineMessage tone="info" icon="magnifying-glass" message="Checking every row…" />
          <ListSkeleton />
        </Screen>
      );
    case 'ready':
      return (
        <SaveSteps
          kind={kind}
          fileName={state.fileName}
          preview={state.preview}
          onChooseFile={chooseFile}
        />
      );
  }
}

function SaveSteps(props: Omit<PreviewStepProps, 'onConfirm'>) {
  const { kind, fileName, preview } = props;
  const save = useChunkedSave(getNewRecords(preview));

  switch (save.status) {
    case 'idle':
      return <PreviewStep {...props} onConfirm={save.startSaving} />;
    case 'complete':
      return (
        <ResultStep
          kind={kind}
          fileName={fileName}
          preview={preview}
          savedRecords={save.savedRecords}
        />
      );
    default:
      return <SavingStep kind={kind} fileName={fileName} save={save} />;
  }
}
