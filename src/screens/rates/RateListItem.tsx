import { Avatar } from '@/src/components/shared/Avatar';
import { IconCircle } from '@/src/components/shared/IconCircle';
import { ListItem } from '@/src/components/shared/ListItem';
import { useIsNarrowLayout } from '@/src/components/shared/useIsNarrowLayout';
import { Column } from '@/src/design-system/layout';
import { Text } from '@/src/design-system/Text';
import type { Tone } from '@/src/design-system/themes';
import { formatMoney } from '@/src/domain/pay/money';
import type { Rate, RateStatus } from '@/src/domain/pay/rates';
import { preventLineBreaks } from '@/src/domain/text/format';
import { formatDateWithYear } from '@/src/domain/time/format';

import type { RateItemProps } from './RateListScreen';

const STATUS_APPEARANCES: Record<RateStatus, { prefix: string; tone: Tone }> = {
  upcoming: { prefix: 'Starts', tone: 'info' },
  current: { prefix: 'Since', tone: 'success' },
  replaced: { prefix: 'Old, from', tone: 'neutral' },
};

interface RateListItemProps extends RateItemProps<Rate> {
  name: string;
  pencePerHour: number;
  details: string;
}

export function RateListItem({
  rate,
  status,
  name,
  pencePerHour,
  details,
  onPress,
}: RateListItemProps) {
  const { prefix, tone } = STATUS_APPEARANCES[status];
  const isNarrowLayout = useIsNarrowLayout();
  const amountText = (
    <Text variant="section" color={status === 'replaced' ? 'muted' : 'text'}>
      {formatMoney(pencePerHour)}
    </Text>
  );
  const unitText = <Text variant="meta">an hour</Text>;

  return (
    <ListItem
      leading={
        rate.personId ? (
          <Avatar name={name} />
        ) : (
          <IconCircle icon="users" tone="info" size="large" />
        )
      }
      title={name}
      subtitle={
        <>
          {isNarrowLayout && (
            <Text variant="section">
              {amountText} {unitText}
            </Text>
          )}
          <Text variant="metaStrong" tone={tone}>
            {prefix} {preventLineBreaks(formatDateWithYear(rate.effectiveFrom))}
          </Text>
          <Text variant="meta">{details}</Text>
        </>
      }
      trailing={
        !isNarrowLayout && (
          <Column align="flex-end">
            {amountText}
            {unitText}
          </Column>
        )
      }
      hasChevron={false}
      onPress={onPress}
    />
  );
}
