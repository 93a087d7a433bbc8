import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasSosButton } from '@/src/context/SosContext';
import { FittedText } from '@/src/design-system/FittedText';
import { IsPinnedContext } from '@/src/design-system/IsPinnedContext';
import { Column, Row } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { sizes, spacing } from '@/src/design-system/tokens';

import { SosButton } from './SosButton';
import { useIsNarrowLayout } from './useIsNarrowLayout';

const MIN_TITLE_FONT_SCALE = 0.7;

interface TitleBarProps {
  title: string;
  /** Moves under the buttons when they leave it too little width. */
  subtitle?: string;
  titleVariant?: 'display' | 'title';
  /** A longer `title` shrinks, then truncates. */
  maxTitleLineCount?: number;
  leading?: ReactNode;
  actions?: ReactNode;
}

/** The heading of a screen, sheet or dialog. */
export function TitleBar({
  title,
  subtitle,
  titleVariant = 'title',
  maxTitleLineCount,
  leading,
  actions,
}: TitleBarProps) {
  const hasSosButton = useHasSosButton();
  const isNarrow = useIsNarrowLayout();
  const isSubtitleStacked =
    (hasSosButton && Boolean(actions)) || (isNarrow && maxTitleLineCount === 1);
  const subtitleText = subtitle ? (
    <Text variant="meta" numberOfLines={maxTitleLineCount}>
      {subtitle}
    </Text>
  ) : null;

  return (
    <IsPinnedContext value>
      <Column gap={actions ? 'xs' : 'none'}>
        <Row gap="md" style={styles.bar}>
          {leading}
          <Column flex={1}>
            <FittedText
              role="heading"
              variant={titleVariant}
              numberOfLines={maxTitleLineCount}
              adjustsFontSizeToFit={maxTitleLineCount !== undefined}
              minimumFontScale={MIN_TITLE_FONT_SCALE}
            >
              {title}
            </FittedText>
            {!isSubtitleStacked && subtitleText}
          </Column>
          {actions}
          <SosButton />
        </Row>
        {isSubtitleStacked && subtitleText && (
          <View style={leading ? styles.indented : null}>{subtitleText}</View>
        )}
      </Column>
    </IsPinnedContext>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: sizes.touchTarget },
  indented: { marginLeft: sizes.touchTarget + spacing.md },
});
