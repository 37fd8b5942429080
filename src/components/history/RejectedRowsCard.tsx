import type {ReactElement} from 'react';

import {formatCount, formatNumber} from 'domain/format/numbers';
import type {ImportSummary} from 'domain/imports/types';
import {CollapsibleCard, Stack, Text} from 'src/components/common';

interface RejectedRowsCardProps {
  summary: ImportSummary;
  /** False before the import. */
  isFinal: boolean;
}

export function RejectedRowsCard({
  summary: {rejectedRowCount, rejectedRows},
  isFinal,
}: RejectedRowsCardProps): ReactElement | null {
  if (rejectedRowCount === 0) {
    return null;
  }
  const unlistedCount = rejectedRowCount - rejectedRows.length;
  return (
    <CollapsibleCard
      icon="warning-amber"
      tone="warning"
      title={`${formatCount(rejectedRowCount, 'row')} ${isFinal ? 'rejected' : 'will be rejected'}`}
      summary={
        isFinal
          ? 'Correct them and import the file again'
          : `Line ${rejectedRows[0].line}: ${rejectedRows[0].reason}`
      }
      hasError={isFinal}>
      {rejectedRows.map(({line, reason}) => (
        <Stack key={line} gap="none" accessible>
          <Text variant="bodySmall" weight="semibold">
            Line {line}
          </Text>
          <Text variant="bodySmall" color="secondary">
            {reason}
          </Text>
        </Stack>
      ))}
      {unlistedCount > 0 && (
        <Text variant="bodySmall" color="tertiary">
          And {formatNumber(unlistedCount)} more.
        </Text>
      )}
    </CollapsibleCard>
  );
}
