import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import { FIXED_CONTROL_MAX_FONT_SCALE, sizes } from '@/src/design-system/tokens';

import { IsPinnedContext } from './IsPinnedContext';
import { SosButton } from './SosButton';

const MIN_TITLE_FONT_SCALE = 0.7;

interface TitleBarProps {
  title: string;
  subtitle?: string;
  titleVariant?: 'display' | 'title';
  /** A longer `title` shrinks, then truncates. */
  maxTitleLineCount?: number;
  leading?: ReactNode;
  actions?: ReactNode;
}

/** The heading of a screen, sheet or dialog. It does not scroll, so its font scale is limited. */
export function TitleBar({
  title,
  subtitle,
  titleVariant = 'title',
  maxTitleLineCount,
  leading,
  actions,
}: TitleBarProps) {
  return (
    <Row gap="md" style={styles.bar}>
      {leading}
      <Column flex={1}>
        <Text
          role="heading"
          variant={titleVariant}
          numberOfLines={maxTitleLineCount}
          adjustsFontSizeToFit={maxTitleLineCount !== undefined}
          minimumFontScale={MIN_TITLE_FONT_SCALE}
          maxFontSizeMultiplier={FIXED_CONTROL_MAX_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text
            variant="meta"
            numberOfLines={maxTitleLineCount}
            maxFontSizeMultiplier={FIXED_CONTROL_MAX_FONT_SCALE}
          >
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <IsPinnedContext value>{actions}</IsPinnedContext>
      <SosButton />
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { minHeight: sizes.touchTarget } });
