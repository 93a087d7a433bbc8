import { useFieldArray } from 'react-hook-form';

import { ControlledTextInput } from '@/src/components/form/ControlledTextInput';
import { LabeledSwitch } from '@/src/components/form/LabeledSwitch';
import { Button } from '@/src/components/shared/Button';
import { Card } from '@/src/components/shared/Card';
import { IconButton } from '@/src/components/shared/IconButton';
import { Row } from '@/src/design-system/layout';
import { MAX_WARNING_COUNT } from '@/src/domain/clients/clientDetails';

import type { ClientFieldsProps } from './clientFormValues';
import { OptionalSection } from './OptionalSection';

/** Warnings that are either on or off. */
const FLAG_WARNINGS = [
  { kind: 'falls_risk', label: 'Falls risk', hint: 'Unsteady, or has fallen before' },
  { kind: 'dnacpr', label: 'DNACPR', hint: 'A “do not attempt CPR” form is in place' },
] as const;

/** Warnings that have a typed detail. A client can have several of each. */
const TEXT_WARNINGS = [
  { kind: 'allergy', label: 'Allergic to', noun: 'allergy' },
  { kind: 'other', label: 'Other warning', noun: 'warning' },
] as const;

export function WarningFields({ control }: ClientFieldsProps) {
  const { fields, append, remove } = useFieldArray({ control, name: 'warnings' });
  const canAddTextWarning = fields.length < MAX_WARNING_COUNT - FLAG_WARNINGS.length;

  return (
    <OptionalSection title="Warnings">
      <Card>
        {FLAG_WARNINGS.map(({ kind, ...switchProps }) => {
          const index = fields.findIndex((field) => field.kind === kind);
          return (
            <LabeledSwitch
              key={kind}
              {...switchProps}
              value={index !== -1}
              onChange={(isOn) => (isOn ? append({ kind, detail: null }) : remove(index))}
            />
          );
        })}
      </Card>
      {fields.map((field, index) => {
        const warning = TEXT_WARNINGS.find(({ kind }) => kind === field.kind);
        if (!warning) return null;
        return (
          <ControlledTextInput
            key={field.id}
            control={control}
            name={`warnings.${index}.detail`}
            label={warning.label}
            action={
              <IconButton
                variant="plain"
                icon="trash-can"
                label={`Remove ${warning.noun}`}
                onPress={() => remove(index)}
              />
            }
          />
        );
      })}
      {canAddTextWarning && (
        <Row gap="sm" wrap>
          {TEXT_WARNINGS.map(({ kind, noun }) => (
            <Button
              key={kind}
              isCompact
              isExpanded
              variant="secondary"
              icon="plus"
              label={`Add ${noun}`}
              onPress={() => append({ kind, detail: '' })}
            />
          ))}
        </Row>
      )}
    </OptionalSection>
  );
}
