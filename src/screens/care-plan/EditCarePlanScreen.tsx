import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryPlaceholder } from '@/src/components/data/QueryPlaceholder';
import { SubmitButton } from '@/src/components/data/SubmitButton';
import { DocumentCard, FORMATTING_HINT } from '@/src/components/documents/DocumentCard';
import { DocumentSkeleton } from '@/src/components/documents/DocumentSkeleton';
import { LabeledTextInput } from '@/src/components/form/LabeledTextInput';
import { navigateBack } from '@/src/components/shared/BackButton';
import { Button } from '@/src/components/shared/Button';
import { IconButton } from '@/src/components/shared/IconButton';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { ModalSheet } from '@/src/components/shared/ModalSheet';
import { Screen } from '@/src/components/shared/Screen';
import { useSnackbar } from '@/src/components/shared/Snackbar';
import { useConfirmDiscard } from '@/src/components/shared/useConfirmDiscard';
import { useSession } from '@/src/context/SessionContext';
import { IsPinnedContext } from '@/src/design-system/IsPinnedContext';
import { spacing } from '@/src/design-system/tokens';
import { carePlanDraftSchema, SAVE_CARE_PLAN } from '@/src/domain/clients/carePlan';
import { ACCESS_DAYS_BACK } from '@/src/domain/clients/clientAccess';
import { useCallable } from '@/src/hooks/useCallable';
import { useGetStaffName } from '@/src/hooks/useGetStaffName';
import { useJsonDraft } from '@/src/hooks/useJsonDraft';
import { useLiveQuery } from '@/src/hooks/useLiveQuery';
import { useRouteClientName } from '@/src/hooks/useRouteClientName';
import { buildLatestCarePlanQuery } from '@/src/services/firestore/queries/careRecords';

import { getCarePlanDraftName } from './carePlanDraftName';
import { NewerVersionSheet } from './NewerVersionSheet';

const PLACEHOLDER =
  'About them\nWho they are and what matters to them.\n\nMornings\nHow they like to be helped.';
const DRAFT_MESSAGE = `Your draft stays on this phone for ${ACCESS_DAYS_BACK} days.`;

export function EditCarePlanScreen() {
  const { database } = useSession();
  const { clientId, clientName } = useRouteClientName();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const confirmDiscard = useConfirmDiscard();
  const getStaffName = useGetStaffName();
  const { sendRequest, isPending, failure } = useCallable(SAVE_CARE_PLAN);
  const latestQuery = useLiveQuery(buildLatestCarePlanQuery(database, clientId));
  const [draft, setDraft] = useJsonDraft(getCarePlanDraftName(clientId), carePlanDraftSchema);
  const [openSheet, setOpenSheet] = useState<'preview' | 'newerVersion' | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);

  if (!latestQuery.data && !draft) {
    return (
      <Screen title="Edit plan" subtitle={clientName}>
        <QueryPlaceholder queries={[latestQuery]} skeleton={<DocumentSkeleton />} />
      </Screen>
    );
  }

  const latest = latestQuery.data?.[0];
  const saved = { body: latest?.body ?? '', baseVersion: latest?.version ?? 0 };
  const { body, baseVersion } = draft ?? saved;
  const input = SAVE_CARE_PLAN.inputSchema.safeParse({ clientId, body, baseVersion });
  // The manager's own save also arrives as a newer version, with the same text.
  const newerVersion =
    latest && latest.version > baseVersion && latest.body !== body.trim() ? latest : null;
  const closeSheet = () => setOpenSheet(null);

  function getHint(): string | undefined {
    if (newerVersion) return `Review version ${newerVersion.version} before you save.`;
    return draft ? undefined : FORMATTING_HINT;
  }

  function changeBody(text: string): void {
    const isUnchanged = latestQuery.data !== undefined && text === saved.body;
    setDraft(isUnchanged ? null : { body: text, baseVersion });
  }

  async function saveVersion(): Promise<void> {
    setIsSubmitted(true);
    if (!input.success) return;
    const result = await sendRequest(input.data);
    if (!result.isSuccess) return;

    const { version } = result.output;
    setDraft(null);
    showSnackbar({
      message: version === baseVersion ? 'No changes to save' : `Version ${version} saved`,
    });
    if (navigation.isFocused()) navigateBack();
  }

  async function discardDraft(): Promise<void> {
    if (await confirmDiscard()) setDraft(null);
  }

  return (
    <Screen
      title="Edit plan"
      subtitle={clientName}
      isScrollable={false}
      headerActions={
        <IconButton
          icon="eye"
          label="Preview"
          isDisabled={!input.success}
          onPress={() => setOpenSheet('preview')}
        />
      }
      footer={
        <SubmitButton
          label="Save new version"
          // The message above the text already explains a refused `baseVersion`.
          failure={failure?.field === 'baseVersion' ? null : failure}
          isDisabled={newerVersion !== null}
          onPress={saveVersion}
        />
      }
    >
      {newerVersion && (
        <IsPinnedContext value>
          <InlineMessage
            tone="warning"
            message={`${getStaffName(newerVersion.updatedBy)} saved version ${newerVersion.version} while you were writing`}
            action={{ label: 'Review', onPress: () => setOpenSheet('newerVersion') }}
          />
        </IsPinnedContext>
      )}
      <View style={styles.editor}>
        <LabeledTextInput
          multiline
          isFullHeight
          isLabelHidden
          label="Care plan text"
          placeholder={PLACEHOLDER}
          hint={getHint()}
          isDisabled={isPending}
          value={body}
          onChangeText={changeBody}
          error={isSubmitted || draft ? input.error?.issues[0]?.message : undefined}
        />
        {draft && (
          <IsPinnedContext value>
            <InlineMessage
              icon="pen"
              message={DRAFT_MESSAGE}
              action={{ label: 'Discard', onPress: discardDraft }}
            />
          </IsPinnedContext>
        )}
      </View>
      {openSheet === 'preview' && (
        <ModalSheet
          title="Preview"
          subtitle="As carers will see it"
          onClose={closeSheet}
          footer={<Button variant="secondary" label="Back to editing" onPress={closeSheet} />}
        >
          <DocumentCard body={body} />
        </ModalSheet>
      )}
      {openSheet === 'newerVersion' && newerVersion && (
        <NewerVersionSheet
          carePlan={newerVersion}
          baseVersion={baseVersion}
          onAccept={() => {
            setDraft({ body, baseVersion: newerVersion.version });
            closeSheet();
          }}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1, gap: spacing.sm, paddingBottom: spacing.md },
});
