import { router } from 'expo-router';

import { DateInput } from '@/src/components/form/DateInput';
import { FieldRow } from '@/src/components/form/FieldRow';
import { SelectInput } from '@/src/components/form/SelectInput';
import { CarerSelectInput } from '@/src/components/rota/CarerSelectInput';
import { ClientSelectInput } from '@/src/components/rota/ClientSelectInput';
import { IconCircle } from '@/src/components/shared/IconCircle';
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
    <>
      <FieldRow>
        <SelectInput
          label="Kind of change"
          placeholder="All kinds"
          options={CATEGORY_OPTIONS}
          {...getInputProps('category')}
        />
        <DateInput label="Date" placeholder="All dates" {...getInputProps('date')} />
      </FieldRow>
      <FieldRow>
        <CarerSelectInput
          isInactiveListed
          label="Made by"
          placeholder="By anyone"
          {...getInputProps('actorId')}
        />
        <ClientSelectInput placeholder="All clients" {...getInputProps('clientId')} />
      </FieldRow>
    </>
  );
}
