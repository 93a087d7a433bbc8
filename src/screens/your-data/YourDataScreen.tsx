import { Fragment } from 'react';

import { HeroCard } from '@/src/components/shared/HeroCard';
import { IconCircle } from '@/src/components/shared/IconCircle';
import { ListCard } from '@/src/components/shared/ListCard';
import { ListItem } from '@/src/components/shared/ListItem';
import { Screen } from '@/src/components/shared/Screen';
import { SectionHeader } from '@/src/components/shared/SectionHeader';
import { Text } from '@/src/design-system/Text';

import { RetentionPeriods } from '../privacy/RetentionPeriods';
import { OptionalSessionProviders } from '../shell/OptionalSessionProviders';
import { NOTICE_SECTIONS } from './noticeSections';

export function YourDataScreen() {
  return (
    <OptionalSessionProviders>
      <Screen title="How we use your data">
        <HeroCard gap="sm">
          <Text variant="label">In short</Text>
          <Text variant="title">Your location is shared only while you work</Text>
          <Text color="muted">
            It shows that you reached each client, and lets your managers find you if you need help.
          </Text>
        </HeroCard>
        {NOTICE_SECTIONS.map(({ title, tone, items }) => (
          <Fragment key={title}>
            <SectionHeader title={title} />
            <ListCard>
              {items.map(({ icon, ...text }) => (
                <ListItem
                  key={text.title}
                  leading={<IconCircle icon={icon} tone={tone} />}
                  {...text}
                />
              ))}
            </ListCard>
          </Fragment>
        ))}
        <RetentionPeriods />
      </Screen>
    </OptionalSessionProviders>
  );
}
