import { without } from 'es-toolkit/array/without';
import { createContext, use, useCallback, useState, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { createThemedStyles } from '@/src/design-system/createThemedStyles';
import { Text } from '@/src/design-system/Text';
import { radius, spacing } from '@/src/design-system/tokens';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { OverlayLayer, useOverlay } from './OverlayStack';
import { TitleBar } from './TitleBar';

interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmRequest extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

/** Returns `confirm`, which shows a dialog and resolves to whether the user confirmed. */
export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (!confirm) throw new Error('useConfirm requires OverlayProviders');
  return confirm;
}

/** Shows requests one at a time, in the order they were made. */
export function ConfirmProvider({ children }: PropsWithChildren) {
  const [requests, setRequests] = useState<ConfirmRequest[]>([]);
  const confirm = useCallback<Confirm>(
    (options) =>
      new Promise((resolve) => {
        const request: ConfirmRequest = {
          ...options,
          onAnswer: (isConfirmed) => {
            setRequests((queue) => without(queue, request));
            resolve(isConfirmed);
          },
        };
        setRequests((queue) => [...queue, request]);
      }),
    [],
  );

  return (
    <ConfirmContext value={confirm}>
      {children}
      {requests[0] && <ConfirmDialog {...requests[0]} />}
    </ConfirmContext>
  );
}

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Go back',
  isDestructive = false,
  onAnswer,
}: ConfirmRequest) {
  const styles = useStyles();
  const cancelDialog = () => onAnswer(false);
  const overlayId = useOverlay(cancelDialog, title);

  return (
    <OverlayLayer
      overlayId={overlayId}
      onAccessibilityEscape={cancelDialog}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    >
      <View role="alertdialog" aria-label={title} style={styles.dialog}>
        <TitleBar title={title} />
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {message ? <Text color="muted">{message}</Text> : null}
          <ButtonRow>
            <Button isExpanded variant="secondary" label={cancelLabel} onPress={cancelDialog} />
            <Button
              isExpanded
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => onAnswer(true)}
            />
          </ButtonRow>
        </ScrollView>
      </View>
    </OverlayLayer>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  scrim: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.gutter,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.xl },
}));
