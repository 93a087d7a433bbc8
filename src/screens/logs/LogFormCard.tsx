import { ChoiceChips } from '@/src/components/form/ChoiceChips';
import { LabeledTextInput } from '@/src/components/form/LabeledTextInput';
import { Card } from '@/src/components/shared/Card';
import { Text } from '@/src/design-system/Text';
import { LOG_TYPE_LABELS, LOG_UNITS } from '@/src/domain/logs/observationLog';

import { PainInput } from './PainInput';
import type { FieldBinding, LogForm } from './useLogForm';

const QUESTIONS = {
  weight: 'What do they weigh?',
  temperature: 'What is their temperature?',
  fluid: 'How much did they drink?',
};

const DRINK_OPTIONS = ['100', '150', '200', '250'].map((millilitres) => ({
  value: millilitres,
  label: millilitres,
}));

export function LogFormCard({ form: { type, valueField, textField } }: { form: LogForm }) {
  if (type === 'note') {
    return (
      <Card>
        <Text role="heading" variant="section">
          What should others know?
        </Text>
        <LabeledTextInput
          multiline
          isLabelHidden
          label="Your note"
          placeholder="Write a note"
          hint="Managers and the next carer will see this."
          {...textField}
        />
      </Card>
    );
  }

  return (
    <Card>
      {type === 'pain' ? (
        <PainInput {...valueField} />
      ) : (
        <AmountInput type={type} field={valueField} />
      )}
      <LabeledTextInput
        multiline
        isCompact
        isLabelHidden
        label="Comment"
        placeholder="Add a comment (optional)"
        {...textField}
      />
    </Card>
  );
}

function AmountInput({ type, field }: { type: keyof typeof QUESTIONS; field: FieldBinding }) {
  return (
    <>
      <Text role="heading" variant="section">
        {QUESTIONS[type]}
      </Text>
      <LabeledTextInput
        isLabelHidden
        label={`${LOG_TYPE_LABELS[type]} in ${LOG_UNITS[type]}`}
        keyboardType={type === 'fluid' ? 'number-pad' : 'decimal-pad'}
        suffix={LOG_UNITS[type]}
        {...field}
      />
      {type === 'fluid' && (
        <ChoiceChips
          isLabelHidden
          label="Usual amounts in ml"
          hint="A cup is about 150 ml, a mug 250."
          options={DRINK_OPTIONS}
          value={field.value.trim()}
          onChange={field.onChangeText}
        />
      )}
    </>
  );
}
