import type {ReactElement} from 'react';

import {Card, CodeBlock, ListRow, SectionLabel} from 'src/components/common';

import type {NewKey} from '../viewModel';
import {CurlExample} from './ExampleSection';

interface NewKeyCardProps {
  newKey: NewKey;
  sourceIds: string[];
}

export function NewKeyCard({newKey, sourceIds}: NewKeyCardProps): ReactElement {
  return (
    <>
      <Card>
        <ListRow
          icon="vpn-key"
          tone="accent"
          title="Copy it now"
          subtitle="It’s shown only once. Anyone who has it can send readings to this site."
        />
        <CodeBlock code={newKey.key} name="key" />
      </Card>
      <SectionLabel>Try it</SectionLabel>
      <Card>
        <CurlExample readingsUrl={newKey.readingsUrl} keyText={newKey.key} sourceIds={sourceIds} />
      </Card>
    </>
  );
}
