import { useEffect, useState } from 'react';

import { useIsLargeText } from '@/src/design-system/useIsLargeText';
import type { Client } from '@/src/domain/clients/client';

import { Button } from '../shared/Button';
import { IconCircle } from '../shared/IconCircle';
import { ListItem } from '../shared/ListItem';

const CODE_DISPLAY_MS = 30_000;

/** How to get in. The key-safe code is hidden until tapped, and hides again after 30 seconds. */
export function AccessListItem({ client }: { client: Client }) {
  const { keySafeCode, accessNotes } = client;
  const isLargeText = useIsLargeText();
  const [isCodeVisible, setIsCodeVisible] = useState(false);

  useEffect(() => {
    if (!isCodeVisible) return undefined;
    const timer = setTimeout(setIsCodeVisible, CODE_DISPLAY_MS, false);
    return () => {
      clearTimeout(timer);
    };
  }, [isCodeVisible]);

  if (!keySafeCode && !accessNotes) return null;

  const toggleLabel = isCodeVisible ? 'Hide' : 'Show';
  const toggleButton = keySafeCode !== null && (
    <Button
      isCompact
      variant={isLargeText ? 'secondary' : 'text'}
      label={toggleLabel}
      aria-label={`${toggleLabel} key-safe code`}
      onPress={() => setIsCodeVisible(!isCodeVisible)}
    />
  );
  return (
    <ListItem
      isCompact
      leading={<IconCircle icon={keySafeCode ? 'key' : 'door-open'} tone="neutral" />}
      title={keySafeCode ? `Key safe ${isCodeVisible ? keySafeCode : '••••'}` : 'Getting in'}
      subtitle={accessNotes}
      trailing={isLargeText && toggleButton}
      action={!isLargeText && toggleButton}
    />
  );
}
