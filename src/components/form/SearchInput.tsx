import { IconButton } from '@/src/components/shared/IconButton';

import { LabeledTextInput } from './LabeledTextInput';

interface SearchInputProps {
  /** The placeholder, and the name that screen readers announce. */
  label?: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchInput({ label = 'Search', value, onChangeText }: SearchInputProps) {
  return (
    <LabeledTextInput
      isLabelHidden
      label={label}
      placeholder={label}
      role="searchbox"
      icon="magnifying-glass"
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      action={
        value !== '' && (
          <IconButton
            variant="plain"
            icon="circle-xmark"
            label="Clear search"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
