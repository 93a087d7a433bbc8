import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, View } from 'react-native';

import { Button } from '@/src/components/shared/Button';
import { createThemedStyles } from '@/src/design-system/createThemedStyles';
import { Column, Row } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { radius, spacing } from '@/src/design-system/tokens';

interface SystemDialogProps {
  title: string;
  subtitle: string;
  confirmLabel: string;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

/** A dialog above the whole app, in the role of one that the operating system shows. */
export function SystemDialog({
  title,
  subtitle,
  confirmLabel,
  isConfirmDisabled,
  onConfirm,
  onCancel,
  children,
}: SystemDialogProps) {
  const styles = useStyles();
  return (
    <Modal transparent aria-label={title} onRequestClose={onCancel}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View testID="system-dialog" style={styles.dialog}>
          <Column gap="xs">
            <Text variant="title">{title}</Text>
            <Text variant="meta">{subtitle}</Text>
          </Column>
          {children}
          <Row gap="sm" wrap>
            <Button isExpanded variant="secondary" label="Cancel" onPress={onCancel} />
            <Button
              isExpanded
              label={confirmLabel}
              isDisabled={isConfirmDisabled}
              onPress={onConfirm}
            />
          </Row>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  scrim: {
    flex: 1,
    justifyContent: 'center',
    padding: spacing.gutter,
    backgroundColor: colors.scrim,
  },
  dialog: {
    maxHeight: '88%',
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
}));
