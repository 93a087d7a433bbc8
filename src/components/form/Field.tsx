import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorAnnouncement } from '@/src/components/shared/ErrorAnnouncement';
import { Text } from '@/src/design-system/Text';

export interface FieldProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  /** Replaces `hint` while it is set. */
  error?: string;
}

/** Lays out a control with its label above, and its hint or error below. */
export function Field({
  label,
  isLabelHidden = false,
  hint,
  error,
  isFullHeight = false,
  children,
}: PropsWithChildren<FieldProps & { isFullHeight?: boolean }>) {
  return (
    <View style={[styles.field, isFullHeight && styles.fullHeight]}>
      {!isLabelHidden && <Text variant="metaStrong">{label}</Text>}
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="meta" tone="danger">
          {error}
        </Text>
      ) : null}
      {error ? <ErrorAnnouncement message={`${label}: ${error}`} /> : null}
      {hint && !error ? <Text variant="meta">{hint}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 }, fullHeight: { flex: 1 } });
