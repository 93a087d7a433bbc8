import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useHasSosButton } from '@/src/context/SosContext';
import { useIsLargeText } from '@/src/design-system/useIsLargeText';
import { formatPeriod, formatPeriodWithYear, type Period } from '@/src/domain/pay/period';

import { Button } from '../shared/Button';
import { IconButton } from '../shared/IconButton';
import { Screen } from '../shared/Screen';
import { PeriodSheet } from './PeriodSheet';

const MIN_INLINE_WINDOW_WIDTH = 380;

interface PeriodScreenProps extends PropsWithChildren {
  title: string;
  period: Period;
  onChangePeriod: (period: Period) => void;
  footer: ReactNode;
  /** Always shows the dates under the title, which leaves the title more width. */
  hasLongTitle?: boolean;
}

/** A list screen whose header shows and changes the period. */
export function PeriodScreen({
  period,
  onChangePeriod,
  hasLongTitle = false,
  children,
  ...screenProps
}: PeriodScreenProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isLargeText = useIsLargeText();
  const hasSosButton = useHasSosButton();
  const isStacked =
    useWindowDimensions().width < MIN_INLINE_WINDOW_WIDTH ||
    isLargeText ||
    hasLongTitle ||
    hasSosButton;
  const buttonName = `Change dates, ${formatPeriod(period)}`;
  const openSheet = () => setIsSheetOpen(true);

  return (
    <Screen
      {...screenProps}
      isScrollable={false}
      subtitle={isStacked ? formatPeriodWithYear(period) : undefined}
      headerActions={
        isStacked ? (
          <IconButton icon="calendar-days" label={buttonName} onPress={openSheet} />
        ) : (
          <Button
            isCompact
            variant="secondary"
            icon="calendar-days"
            label={formatPeriod(period)}
            aria-label={buttonName}
            onPress={openSheet}
          />
        )
      }
    >
      {children}
      {isSheetOpen && (
        <PeriodSheet
          period={period}
          onClose={() => setIsSheetOpen(false)}
          onSelect={(selectedPeriod) => {
            onChangePeriod(selectedPeriod);
            setIsSheetOpen(false);
          }}
        />
      )}
    </Screen>
  );
}
