import { useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';

import { Checkbox } from '@/src/components/form/Checkbox';
import { ControlledTextInput } from '@/src/components/form/ControlledTextInput';
import { Button } from '@/src/components/shared/Button';
import { IconButton } from '@/src/components/shared/IconButton';
import { InlineMessage } from '@/src/components/shared/InlineMessage';
import { ModalSheet } from '@/src/components/shared/ModalSheet';
import { SectionHeader } from '@/src/components/shared/SectionHeader';
import { useServices } from '@/src/context/ServicesContext';
import { Column } from '@/src/design-system/layout';
import { MAX_TASK_COUNT } from '@/src/domain/rota/visitDetails';

import type { VisitForm } from './useVisitForm';

const COMMON_TASK_TITLES = [
  'Help with wash and dressing',
  'Help to use the toilet',
  'Prepare a meal and a hot drink',
  'Prompt medication',
  'Check skin',
  'Wash up and tidy',
  'Help into bed',
  'Check pendant alarm is worn',
];

export function TaskFields({ form: { control } }: { form: VisitForm }) {
  const { crypto } = useServices();
  const { fields, append, remove } = useFieldArray({ control, name: 'tasks' });
  const titles = useWatch({ control, name: 'tasks' }).map((task) => task.title);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isFull = fields.length >= MAX_TASK_COUNT;

  function addTask(title: string): void {
    append(
      { id: crypto.generateUuid(), title },
      { shouldFocus: title === '', focusName: `tasks.${fields.length}.title` },
    );
  }

  return (
    <>
      <SectionHeader
        title="Tasks"
        action={{ label: 'Common tasks', onPress: () => setIsSheetOpen(true) }}
      />
      {fields.map((field, index) => (
        <ControlledTextInput
          key={field.id}
          isLabelHidden
          control={control}
          name={`tasks.${index}.title`}
          label={`Task ${index + 1}`}
          placeholder="What should the carer do?"
          action={
            <IconButton
              variant="plain"
              icon="xmark"
              label={`Remove task ${index + 1}`}
              onPress={() => remove(index)}
            />
          }
        />
      ))}
      {isFull ? (
        <InlineMessage message={`A visit can have up to ${MAX_TASK_COUNT} tasks.`} />
      ) : (
        <Button variant="secondary" icon="plus" label="Add a task" onPress={() => addTask('')} />
      )}
      {isSheetOpen && (
        <ModalSheet
          title="Common tasks"
          onClose={() => setIsSheetOpen(false)}
          footer={<Button label="Done" onPress={() => setIsSheetOpen(false)} />}
        >
          <Column>
            {COMMON_TASK_TITLES.map((title) => (
              <Checkbox
                key={title}
                label={title}
                value={titles.includes(title)}
                isDisabled={isFull && !titles.includes(title)}
                onChange={(isChecked) =>
                  isChecked ? addTask(title) : remove(titles.indexOf(title))
                }
              />
            ))}
          </Column>
        </ModalSheet>
      )}
    </>
  );
}
