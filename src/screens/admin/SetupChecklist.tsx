import { router } from 'expo-router';

import { Card } from '@/src/components/shared/Card';
import { IconCircle } from '@/src/components/shared/IconCircle';
import { ListItem } from '@/src/components/shared/ListItem';
import { ProgressBar } from '@/src/components/shared/ProgressBar';
import { SectionHeader } from '@/src/components/shared/SectionHeader';
import { Column } from '@/src/design-system/layout';
import { useIsLargeText } from '@/src/design-system/useIsLargeText';
import { CLIENTS } from '@/src/domain/clients/client';
import { VISITS } from '@/src/domain/visits/visit';
import { useHasRecords } from '@/src/hooks/useHasRecords';
import { useProfile } from '@/src/hooks/useProfile';
import { useRecords } from '@/src/hooks/useRecords';

interface SetupStep {
  title: string;
  /** Shown while this is the next step. */
  hint: string;
  route: string;
  isDone: boolean;
}

/** Returns no steps until the state of all of them is known. */
function useSetupSteps(): SetupStep[] {
  const { organisation } = useProfile();
  const staffCount = useRecords('staffDirectory').length;
  const hasClients = useHasRecords(CLIENTS);
  const hasVisits = useHasRecords(VISITS);
  if (staffCount === 0 || hasClients === undefined || hasVisits === undefined) return [];

  return [
    {
      title: 'Check your on-call number',
      hint: 'Carers ring it when they need help',
      route: '/settings',
      // An organisation is created at revision 1, and saving the settings raises it.
      isDone: organisation.revision > 1,
    },
    {
      title: 'Invite your carers',
      hint: 'Or import a spreadsheet',
      route: '/staff/new',
      isDone: staffCount > 1,
    },
    {
      title: 'Add your first client',
      hint: 'Or import a spreadsheet',
      route: '/clients/new',
      isDone: hasClients,
    },
    {
      title: 'Plan a visit',
      hint: 'Once, or every week',
      route: '/planning/visits/new',
      isDone: hasVisits,
    },
  ];
}

export function SetupChecklist() {
  const isLargeText = useIsLargeText();
  const steps = useSetupSteps();
  const nextStep = steps.find((step) => !step.isDone);
  if (!nextStep) return null;

  const doneCount = steps.filter((step) => step.isDone).length;
  return (
    <Card gap={isLargeText ? 'lg' : 'sm'}>
      <SectionHeader title="Set up your agency" detail={`${doneCount} of ${steps.length}`} />
      <ProgressBar label="Set-up progress" progress={doneCount / steps.length} />
      <Column gap={isLargeText ? 'lg' : 'none'}>
        {steps.map((step, index) => (
          <SetupStepItem
            key={step.route}
            step={step}
            stepNumber={index + 1}
            isNext={step === nextStep}
          />
        ))}
      </Column>
    </Card>
  );
}

interface SetupStepItemProps {
  step: SetupStep;
  stepNumber: number;
  isNext: boolean;
}

function SetupStepItem({ step, stepNumber, isNext }: SetupStepItemProps) {
  return (
    <ListItem
      isCompact
      aria-label={step.isDone ? `${step.title}, done` : step.title}
      leading={
        step.isDone ? (
          <IconCircle size="small" tone="success" icon="check" />
        ) : (
          <IconCircle size="small" tone={isNext ? 'info' : 'neutral'} text={String(stepNumber)} />
        )
      }
      title={step.title}
      subtitle={isNext && step.hint}
      hasChevron={isNext}
      onPress={() => router.push(step.route)}
    />
  );
}
