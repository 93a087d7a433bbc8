import { router } from 'expo-router';

import { Card } from '@/src/components/shared/Card';
import { IconCircle } from '@/src/components/shared/IconCircle';
import { ListCard } from '@/src/components/shared/ListCard';
import { ListItem } from '@/src/components/shared/ListItem';
import { Screen } from '@/src/components/shared/Screen';
import { SectionHeader } from '@/src/components/shared/SectionHeader';
import { Icon } from '@/src/design-system/Icon';
import { Column, Row } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { importKindSchema, type ImportKind } from '@/src/domain/imports/importPreview';

import { IMPORT_APPEARANCES } from './importAppearance';

const EXPLANATIONS = [
  { icon: 'table', title: 'Use the spreadsheet you have', subtitle: 'Or fill in a template' },
  { icon: 'eye', title: 'See every row first', subtitle: 'Nothing is saved until you confirm' },
  { icon: 'rotate', title: 'Safe to import again', subtitle: 'What is already here is skipped' },
] as const;

export function ImportMenuScreen() {
  return (
    <Screen title="Import" subtitle="From Excel or CSV">
      {importKindSchema.options.map((kind, index) => (
        <ImportStepCard key={kind} kind={kind} stepNumber={index + 1} />
      ))}
      <SectionHeader title="How it works" />
      <ListCard>
        {EXPLANATIONS.map(({ icon, ...text }) => (
          <ListItem
            key={icon}
            leading={<IconCircle size="small" tone="neutral" icon={icon} />}
            {...text}
          />
        ))}
      </ListCard>
    </Screen>
  );
}

function ImportStepCard({ kind, stepNumber }: { kind: ImportKind; stepNumber: number }) {
  const { icon, tone, label, description } = IMPORT_APPEARANCES[kind];
  return (
    <Card onPress={() => router.push(`/import/${kind}`)}>
      <Row gap="md">
        <IconCircle size="large" icon={icon} tone={tone} />
        <Column flex={1}>
          <Text variant="label">Step {stepNumber}</Text>
          <Text variant="section">{label}</Text>
          <Text variant="meta">{description}</Text>
        </Column>
        <Icon name="chevron-right" size="small" color="muted" />
      </Row>
    </Card>
  );
}
