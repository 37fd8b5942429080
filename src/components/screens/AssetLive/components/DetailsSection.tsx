import type {ReactElement} from 'react';

import {Card, DetailRow, SectionLabel} from 'src/components/common';

import type {Detail} from '../viewModel';

export function DetailsSection({title, details}: {title: string; details: Detail[]}): ReactElement | null {
  return details.length === 0 ? null : (
    <>
      <SectionLabel>{title}</SectionLabel>
      <Card>
        {details.map(detail => (
          <DetailRow key={detail.label} {...detail} />
        ))}
      </Card>
    </>
  );
}
