import { range } from 'es-toolkit/math/range';

import { Column } from '@/src/design-system/layout';

import { Card } from '../shared/Card';
import { Skeleton } from '../shared/Skeleton';

const SECTION_COUNT = 4;

export function DocumentSkeleton() {
  return (
    <Column accessible role="progressbar" aria-label="Loading" aria-busy>
      <Card gap="xxl">
        {range(SECTION_COUNT).map((index) => (
          <Column key={index} gap="md">
            <Skeleton width="40%" height={18} />
            <Skeleton />
            <Skeleton width="75%" />
          </Column>
        ))}
      </Card>
    </Column>
  );
}
