import { useState } from 'react';
import { ScrollView } from 'react-native';
import * as z from 'zod';
import { useStore } from 'zustand';

import { LabeledTextInput } from '@/src/components/form/LabeledTextInput';
import { Avatar } from '@/src/components/shared/Avatar';
import { ListItem } from '@/src/components/shared/ListItem';

import { DEMO_LOGINS } from '../demo/logins';
import type { Prompt } from './prompt';
import { SystemDialog } from './SystemDialog';

/** Stands in for Google's account chooser. It answers `prompt` with an address, or null. */
export function AccountChooser({ prompt }: { prompt: Prompt<string | null> }) {
  const { submitAnswer } = useStore(prompt.store);
  return submitAnswer && <AccountDialog onChoose={submitAnswer} />;
}

function AccountDialog({ onChoose }: { onChoose: (email: string | null) => void }) {
  const [typedEmail, setTypedEmail] = useState('');
  const [error, setError] = useState<string>();

  function submitTypedEmail() {
    const email = z.email().safeParse(typedEmail.trim());
    if (email.success) onChoose(email.data);
    else setError('Enter an e-mail address, such as sam@example.com');
  }

  return (
    <SystemDialog
      title="Choose an account"
      subtitle="Test sign-in. No password is needed."
      confirmLabel="Continue"
      onConfirm={submitTypedEmail}
      onCancel={() => onChoose(null)}
    >
      <ScrollView keyboardShouldPersistTaps="handled">
        {DEMO_LOGINS.map(({ name, email, description }) => (
          <ListItem
            key={email}
            title={name}
            subtitle={description}
            leading={<Avatar name={name} />}
            onPress={() => onChoose(email)}
          />
        ))}
      </ScrollView>
      <LabeledTextInput
        label="Another e-mail address"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        value={typedEmail}
        error={error}
        onChangeText={setTypedEmail}
        onSubmitEditing={submitTypedEmail}
      />
    </SystemDialog>
  );
}
