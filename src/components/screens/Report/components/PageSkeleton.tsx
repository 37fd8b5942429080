import type {ReactElement} from 'react';

import {Card, Row, Skeleton, Stack} from 'src/components/common';

const TILE_COUNT = 4;

/** The shape of a report's first page: cover band, headline, tiles and chart. */
export function PageSkeleton(): ReactElement {
  return (
    <Card>
      <Skeleton height={88} radius="small" />
      <Skeleton width="40%" height={32} radius="small" />
      <Row gap="sm">
        {Array.from({length: TILE_COUNT}, (_, index) => (
          <Stack key={index} isFlexible>
            <Skeleton height={48} radius="small" />
          </Stack>
        ))}
      </Row>
      <Skeleton width="85%" height={10} />
      <Skeleton width="60%" height={10} />
      <Skeleton height={180} radius="small" />
    </Card>
  );
}
