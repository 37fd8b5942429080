import type {ReactElement} from 'react';

import {MINUTE_MS} from 'domain/time';
import {CodeBlock, CollapsibleCard, FieldFrame, Notice, SectionLabel, Text} from 'src/components/common';
import {useNow} from 'src/hooks/useNow';

import {listLoggerSettings} from '../loggerSettings';
import {buildCurlExample} from '../viewModel';

const KEY_PLACEHOLDER = 'YOUR_KEY';

interface LoggersSectionProps {
  readingsUrl: string;
  /** Null once the key can no longer be shown. */
  keyText: string | null;
  sourceIds: string[];
}

export function LoggersSection({readingsUrl, keyText, sourceIds}: LoggersSectionProps): ReactElement {
  const now = useNow(MINUTE_MS);
  const connection = {key: keyText ?? KEY_PLACEHOLDER, readingsUrl};
  const placeholderNotice = keyText === null && (
    <Notice
      tone="neutral"
      message={`Put your key in place of ${KEY_PLACEHOLDER}, or create a key to get this filled in.`}
    />
  );
  return (
    <>
      <SectionLabel>Connect a logger</SectionLabel>
      {listLoggerSettings(connection).map(({name, instructions, snippets, note, ...card}) => (
        <CollapsibleCard key={name} title={name} {...card}>
          <Text variant="bodySmall">{instructions}</Text>
          {snippets.map(({label, code}) => (
            <FieldFrame key={label} label={label}>
              <CodeBlock code={code} name={label} />
            </FieldFrame>
          ))}
          {placeholderNotice}
          <Text variant="caption" color="secondary">
            {note}
          </Text>
        </CollapsibleCard>
      ))}
      <CollapsibleCard
        title="Any logger or script"
        summary="Send JSON over HTTPS"
        icon="terminal"
        tone="info">
        <Text variant="bodySmall">
          {sourceIds.length > 0
            ? 'Paste this into a terminal to send a reading of 0\u00a0kW. Your logger sends the same, with its own times and values.'
            : 'Add an asset first, then put its data source ID in this command.'}
        </Text>
        <CodeBlock code={buildCurlExample(connection, sourceIds, now)} name="example" />
        {placeholderNotice}
      </CollapsibleCard>
    </>
  );
}
