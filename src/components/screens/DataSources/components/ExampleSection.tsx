import type {ReactElement} from 'react';

import {MINUTE_MS} from 'domain/time';
import {CodeBlock, CollapsibleCard, SectionLabel, Text} from 'src/components/common';
import {useNow} from 'src/hooks/useNow';

import {buildCurlExample} from '../viewModel';

interface ExampleProps {
  readingsUrl: string;
  sourceIds: string[];
}

export function CurlExample({
  readingsUrl,
  sourceIds,
  keyText,
}: ExampleProps & {keyText: string}): ReactElement {
  const now = useNow(MINUTE_MS);
  return (
    <>
      <Text variant="bodySmall" color="secondary">
        {sourceIds.length > 0
          ? 'Paste this into a terminal to send a reading of 0\u00a0kW. Your logger sends the same, with its own times and values.'
          : 'Add an asset first, then put its data source ID in this command.'}
      </Text>
      <CodeBlock code={buildCurlExample({key: keyText, readingsUrl}, sourceIds, now)} name="example" />
    </>
  );
}

export function ExampleSection(props: ExampleProps): ReactElement {
  return (
    <>
      <SectionLabel>Connect a logger</SectionLabel>
      <CollapsibleCard
        title="Any logger or script"
        summary="Send JSON over HTTPS"
        icon="terminal"
        tone="info">
        <CurlExample {...props} keyText="YOUR_KEY" />
      </CollapsibleCard>
    </>
  );
}
