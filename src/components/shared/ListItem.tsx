import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Icon } from '@/src/design-system/Icon';
import { Column, Row } from '@/src/design-system/layout';
import { FittedText } from '@/src/design-system/FittedText';
import type { Tone } from '@/src/design-system/themes';
import { sizes, spacing } from '@/src/design-system/tokens';

import { Touchable } from './Touchable';
import { useIsNarrowLayout } from './useIsNarrowLayout';
import type { PressHandler } from './usePressGuard';

interface ListItemProps extends Pick<
  ViewProps,
  'role' | 'aria-label' | 'aria-checked' | 'aria-expanded'
> {
  title: string;
  titleTone?: Tone;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** A `Chip`, or a control if there is no `onPress`. It moves under the subtitle when width is short. */
  trailing?: ReactNode;
  /** A control at the end of the row, outside the area that `onPress` covers. */
  action?: ReactNode;
  onPress?: PressHandler;
  /** Defaults to true for a pressable row with no `trailing` and no `action`. */
  hasChevron?: boolean;
  /** Removes the vertical padding, for a row inside a padded `Card`. */
  isCompact?: boolean;
}

export function ListItem({
  title,
  titleTone,
  subtitle,
  leading,
  trailing,
  action,
  onPress,
  hasChevron = onPress !== undefined && !trailing && !action,
  isCompact = false,
  ...accessibilityProps
}: ListItemProps) {
  const isStacked = useIsNarrowLayout();
  const style = [styles.content, !isCompact && styles.padded];
  const content = (
    <>
      {leading}
      <Column flex={1}>
        <FittedText variant="bodyStrong" tone={titleTone}>
          {title}
        </FittedText>
        {typeof subtitle === 'string'
          ? subtitle !== '' && <FittedText variant="meta">{subtitle}</FittedText>
          : subtitle}
        {isStacked && trailing ? (
          <Row gap="sm" wrap style={styles.stackedTrailing}>
            {trailing}
          </Row>
        ) : null}
      </Column>
      {!isStacked && trailing}
      {hasChevron && <Icon name="chevron-right" size="small" color="muted" />}
    </>
  );

  return (
    <Row gap="sm">
      {onPress ? (
        <Touchable onPress={onPress} style={[style, styles.pressable]} {...accessibilityProps}>
          {content}
        </Touchable>
      ) : (
        <View style={style} {...accessibilityProps}>
          {content}
        </View>
      )}
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  padded: { paddingVertical: spacing.md },
  pressable: { minHeight: sizes.touchTarget },
  stackedTrailing: { marginTop: spacing.xs },
});
