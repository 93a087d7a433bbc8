import { sortBy } from 'es-toolkit/array/sortBy';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ComponentType } from 'react';

import { QueryPlaceholder } from '@/src/components/data/QueryPlaceholder';
import { usePendingSummary, useRates } from '@/src/components/pay/payQueries';
import { navigateBack } from '@/src/components/shared/BackButton';
import { Button } from '@/src/components/shared/Button';
import { CardList } from '@/src/components/shared/CardList';
import { EmptyState } from '@/src/components/shared/EmptyState';
import { Screen } from '@/src/components/shared/Screen';
import { Text } from '@/src/design-system/Text';
import type { ExportKind } from '@/src/domain/pay/payExport';
import { getRateStatus, type Rate, type RateStatus } from '@/src/domain/pay/rates';
import type { CollectionDefinition } from '@/src/domain/schema/collection';
import { localDateSchema, type LocalDate } from '@/src/domain/schema/fields';
import { useToday } from '@/src/hooks/useNow';

import { RATE_TEXTS } from './rateTexts';

export interface RateItemProps<Entity> {
  rate: Entity;
  status: RateStatus;
  onPress: () => void;
}

export interface RateFormProps<Entity> {
  /** The rate whose values the form starts with. Null for a new one. */
  rate: Entity | null;
  initialDate: LocalDate;
  onClose: () => void;
}

interface RateListScreenProps<Entity> {
  kind: ExportKind;
  collection: CollectionDefinition<Entity>;
  Item: ComponentType<RateItemProps<Entity>>;
  Form: ComponentType<RateFormProps<Entity>>;
}

export function RateListScreen<Entity extends Rate>({
  kind,
  collection,
  Item,
  Form,
}: RateListScreenProps<Entity>) {
  const today = useToday();
  const ratesQuery = useRates(collection);
  const earliestPendingDate = usePendingSummary(kind, today).data?.earliestDate;
  const requestedDate = localDateSchema.safeParse(useLocalSearchParams().effectiveFrom).data;
  const [form, setForm] = useState<Omit<RateFormProps<Entity>, 'onClose'> | null>(
    requestedDate ? { rate: null, initialDate: requestedDate } : null,
  );
  const rates = ratesQuery.data;
  const texts = RATE_TEXTS[kind];

  /** The first rate covers every unexported visit. Any later one leaves earlier visits unchanged. */
  function addRate(): void {
    const isFirstRate = rates?.length === 0;
    setForm({
      rate: null,
      initialDate: isFirstRate && earliestPendingDate ? earliestPendingDate : today,
    });
  }

  function changeRate(rate: Entity): void {
    setForm({ rate, initialDate: rate.effectiveFrom > today ? rate.effectiveFrom : today });
  }

  function closeForm(): void {
    setForm(null);
    if (requestedDate) navigateBack();
  }

  return (
    <Screen
      isScrollable={false}
      title={texts.title}
      footer={rates && <Button icon="plus" label={texts.addLabel} onPress={addRate} />}
    >
      {rates ? (
        <CardList
          items={sortBy(rates, [(rate) => (rate.personId ? 1 : 0)])}
          getKey={(rate) => rate.id}
          renderItem={(rate) => (
            <Item
              rate={rate}
              status={getRateStatus(rate, rates, today)}
              onPress={() => changeRate(rate)}
            />
          )}
          emptyState={
            <EmptyState
              icon="sterling-sign"
              title={texts.emptyTitle}
              message={texts.emptyMessage}
            />
          }
          footer={
            rates.length > 0 && (
              <Text variant="meta" align="center">
                {texts.footnote}
              </Text>
            )
          }
        />
      ) : (
        <QueryPlaceholder queries={[ratesQuery]} />
      )}
      {form && <Form {...form} onClose={closeForm} />}
    </Screen>
  );
}
