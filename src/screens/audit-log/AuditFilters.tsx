import { router } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateInput } from '@/src/components/form/DateInput';
import { SelectInput } from '@/src/components/form/SelectInput';
import { CarerSelectInput } from '@/src/components/rota/CarerSelectInput';
import { ClientSelectInput } from '@/src/components/rota/ClientSelectInput';
import { IconCircle } from '@/src/components/shared/IconCircle';
import { Row } from '@/src/design-system/layout';
import { useIsLargeText } from '@/src/design-system/useIsLargeText';
import { auditCategorySchema } from '@/src/domain/audit/auditEvent';

import { AUDIT_APPEARANCES } from './auditAppearance';
import type { AuditParams } from './auditParams';

const CATEGORY_OPTIONS = auditCategorySchema.options.map((category) => {
  const { label, icon, tone } = AUDIT_APPEARANCES[category];
  return { value: category, label, leading: <IconCircle icon={icon} tone={tone} size="medium" /> };
});

export function AuditFilters({ params }: { params: AuditParams }) {
  const getInputProps = (name: keyof AuditParams) => ({
    isLabelHidden: true,
    value: params[name] ?? null,
    onChange: (value: string) => router.setParams({ [name]: value }),
    onClear: () => router.setParams({ [name]: undefined }),
  });

  return (
    <Row gap="md" wrap>
      <FilterCell>
        <SelectInput
          label="Kind of change"
          placeholder="All kinds"
          options={CATEGORY_OPTIONS}
          {...getInputProps('category')}
        />
      </FilterCell>
      <FilterCell hasLongValue={params.date !== undefined}>
        <DateInput label="Date" placeholder="All dates" {...getInputProps('date')} />
      </FilterCell>
      <FilterCell hasLongValue={params.actorId !== undefined}>
        <CarerSelectInput
          isInactiveListed
          label="Made by"
          placeholder="By anyone"
          {...getInputProps('actorId')}
          isLabelHidden={!params.actorId}
        />
      </FilterCell>
      <FilterCell hasLongValue={params.clientId !== undefined}>
        <ClientSelectInput
          isArchivedListed
          placeholder="All clients"
          {...getInputProps('clientId')}
          isLabelHidden={!params.clientId}
        />
      </FilterCell>
    </Row>
  );
}

/** Takes half of a row, or a whole row for text that would otherwise wrap. */
function FilterCell({
  hasLongValue = false,
  children,
}: PropsWithChildren<{ hasLongValue?: boolean }>) {
  const isFullWidth = useIsLargeText() || hasLongValue;
  return <View style={isFullWidth ? styles.fullWidth : styles.halfWidth}>{children}</View>;
}

const styles = StyleSheet.create({
  fullWidth: { width: '100%' },
  halfWidth: { flexGrow: 1, flexBasis: '40%' },
});
