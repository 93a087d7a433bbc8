import { range } from 'es-toolkit/math/range';
import { StyleSheet, View } from 'react-native';

import { ChoiceChips } from '@/src/components/form/ChoiceChips';
import { LabeledTextInput } from '@/src/components/form/LabeledTextInput';
import { Column, Row } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { useIsLargeText } from '@/src/design-system/useIsLargeText';
import { MAX_PAIN_SCORE } from '@/src/domain/logs/logInput';
import { LOG_UNITS } from '@/src/domain/logs/observationLog';

import type { FieldBinding } from './useLogForm';

const SCORE_OPTIONS = range(MAX_PAIN_SCORE + 1)
  .map(String)
  .map((score) => ({ value: score, label: score }));

/** A pain score that can be typed or tapped. */
export function PainInput({ value, onChangeText, error }: FieldBinding) {
  const isLargeText = useIsLargeText();
  const Header = isLargeText ? Column : Row;
  return (
    <>
      <Header gap="sm" justify="space-between">
        <Text role="heading" variant="section">
          How bad is the pain?
        </Text>
        <View style={!isLargeText && styles.inlineInput}>
          <LabeledTextInput
            isLabelHidden
            label="Pain score"
            keyboardType="number-pad"
            suffix={LOG_UNITS.pain}
            value={value}
            onChangeText={onChangeText}
            isInvalid={error !== undefined}
            accessibilityHint={error}
          />
        </View>
      </Header>
      <ChoiceChips
        isLabelHidden
        label="Pain scale"
        hint="0 is no pain, and 10 is the worst."
        options={SCORE_OPTIONS}
        value={value.trim()}
        onChange={onChangeText}
        error={error}
      />
    </>
  );
}

const styles = StyleSheet.create({ inlineInput: { width: 96 } });
