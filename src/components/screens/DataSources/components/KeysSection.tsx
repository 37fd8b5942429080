import {Fragment, type ReactElement} from 'react';

import type {IngestKey} from 'domain/ingest/types';
import {MINUTE_MS, type UtcOffsets} from 'domain/time';
import {
  Card,
  DataBoundary,
  DeleteAction,
  Divider,
  EmptyState,
  ListRow,
  SectionLabel,
  showToast,
} from 'src/components/common';
import {useCommand} from 'src/hooks/useCommand';
import type {LiveData} from 'src/hooks/useLiveData';
import {useNow} from 'src/hooks/useNow';

import {describeKey} from '../viewModel';

interface KeysSectionProps {
  keys: LiveData<IngestKey[]>;
  utcOffsets: UtcOffsets;
}

export function KeysSection({keys, utcOffsets}: KeysSectionProps): ReactElement {
  const now = useNow(MINUTE_MS);
  return (
    <>
      <SectionLabel>Keys</SectionLabel>
      <DataBoundary source={keys} isCompact>
        {siteKeys =>
          siteKeys.length === 0 ? (
            <Card>
              <EmptyState
                icon="vpn-key"
                title="No keys yet"
                message="A key lets a logger send readings to this site. Create one to start."
                isCompact
              />
            </Card>
          ) : (
            <Card padding="rows">
              {[...siteKeys]
                .sort((a, b) => b.createdAt - a.createdAt)
                .map((ingestKey, index) => (
                  <Fragment key={ingestKey.id}>
                    {index > 0 && <Divider />}
                    <KeyRow ingestKey={ingestKey} description={describeKey(ingestKey, utcOffsets, now)} />
                  </Fragment>
                ))}
            </Card>
          )
        }
      </DataBoundary>
    </>
  );
}

function KeyRow({ingestKey, description}: {ingestKey: IngestKey; description: string}): ReactElement {
  const revokeCommand = useCommand('revokeIngestKey');

  async function revokeKey(): Promise<void> {
    await revokeCommand.mutateAsync({keyId: ingestKey.id});
    showToast('Key revoked');
  }

  return (
    <ListRow
      icon="vpn-key"
      tone={ingestKey.lastUsedAt === null ? 'neutral' : 'accent'}
      title={ingestKey.name}
      subtitle={description}
      trailing={
        <DeleteAction
          label={`Revoke ${ingestKey.name}`}
          isCompact
          title={`Revoke ${ingestKey.name}?`}
          removedItems={['The key. A logger that uses it can no longer send readings.']}
          keptItems={['Every reading already sent']}
          confirmLabel="Revoke key"
          onDelete={revokeKey}
        />
      }
    />
  );
}
