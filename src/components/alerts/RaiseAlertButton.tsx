import { useState } from 'react';

import type { Visit } from '@/src/domain/visits/visit';

import { Button } from '../shared/Button';
import { AlertSheet } from './AlertSheet';

export function RaiseAlertButton({ visit }: { visit?: Visit }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon="triangle-exclamation"
        label="Raise alert"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <AlertSheet visit={visit} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
