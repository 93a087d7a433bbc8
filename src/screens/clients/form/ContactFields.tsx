import { useFieldArray } from 'react-hook-form';

import { ControlledSegmentedControl } from '@/src/components/form/ControlledSegmentedControl';
import { ControlledTextInput } from '@/src/components/form/ControlledTextInput';
import { Button } from '@/src/components/shared/Button';
import { Card } from '@/src/components/shared/Card';
import { clientContactSchema, CONTACT_KIND_LABELS } from '@/src/domain/clients/client';
import { MAX_CONTACT_COUNT } from '@/src/domain/clients/clientDetails';

import type { ClientFieldsProps } from './clientFormValues';
import { OptionalSection } from './OptionalSection';

const KIND_OPTIONS = clientContactSchema.shape.kind.options.map((value) => ({
  value,
  label: CONTACT_KIND_LABELS[value],
}));

export function ContactFields({ control }: ClientFieldsProps) {
  const { fields, append, remove } = useFieldArray({ control, name: 'contacts' });

  function addContact(): void {
    append(
      { kind: 'next_of_kin', name: '', phone: '' },
      { focusName: `contacts.${fields.length}.name` },
    );
  }

  return (
    <OptionalSection title="Contacts">
      {fields.map((field, index) => (
        <Card key={field.id}>
          <ControlledSegmentedControl
            control={control}
            name={`contacts.${index}.kind`}
            label="Type of contact"
            isLabelHidden
            options={KIND_OPTIONS}
          />
          <ControlledTextInput
            control={control}
            name={`contacts.${index}.name`}
            label="Contact’s name"
            autoCapitalize="words"
            autoCorrect={false}
          />
          <ControlledTextInput
            control={control}
            name={`contacts.${index}.phone`}
            label="Contact’s phone"
            inputMode="tel"
          />
          <Button variant="dangerText" label="Remove contact" onPress={() => remove(index)} />
        </Card>
      ))}
      {fields.length < MAX_CONTACT_COUNT && (
        <Button
          isCompact
          variant="secondary"
          icon="plus"
          label="Add contact"
          onPress={addContact}
        />
      )}
    </OptionalSection>
  );
}
