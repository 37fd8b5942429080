import {useState, type ReactElement, type ReactNode} from 'react';

import {INVITATION_VALIDITY_DAYS} from 'domain/members/invitations';
import type {Invitation} from 'domain/members/types';
import {MINUTE_MS} from 'domain/time';
import {
  BottomSheet,
  Button,
  Card,
  DataBoundary,
  ListRow,
  Notice,
  SectionLabel,
  showToast,
  Text,
} from 'src/components/common';
import {useCommand} from 'src/hooks/useCommand';
import {useInvitations} from 'src/hooks/useMembers';
import {useNow} from 'src/hooks/useNow';
import {useOfflineReason} from 'src/hooks/useOfflineReason';

import {describeInvitation, sortInvitations} from '../viewModel';

function InvitationSheet({invitation, onClose}: {invitation: Invitation; onClose: () => void}): ReactElement {
  const offlineReason = useOfflineReason();
  const resending = useCommand('resendInvitation');
  const revocation = useCommand('revokeInvitation');
  const input = {invitationId: invitation.id};
  const error = revocation.error ?? resending.error;

  function resendInvitation(): void {
    revocation.reset();
    resending.mutate(input, {
      onSuccess() {
        showToast('Invitation sent again');
        onClose();
      },
    });
  }

  return (
    <BottomSheet
      isVisible
      title={invitation.email}
      onClose={onClose}
      footer={
        <>
          {error && <Notice tone="fault" message={error.message} />}
          <Button
            label="Resend invitation"
            icon="send"
            isBusy={resending.isPending}
            disabledReason={offlineReason}
            onPress={resendInvitation}
          />
          <Button
            label="Revoke invitation"
            variant="dangerText"
            isBusy={revocation.isPending}
            isDisabled={offlineReason !== null}
            onPress={() => revocation.mutate(input, {onSuccess: onClose})}
          />
        </>
      }>
      <Text color="secondary">
        Resending makes the invitation valid for {INVITATION_VALIDITY_DAYS} days from now. Revoking it stops
        this address from joining.
      </Text>
    </BottomSheet>
  );
}

export function InvitationSection({emptyState}: {emptyState: ReactNode}): ReactElement {
  const invitations = useInvitations();
  const now = useNow(MINUTE_MS);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedInvitation = invitations.data?.find(({id}) => id === selectedId);

  function renderRow(invitation: Invitation): ReactElement {
    const {text, tone} = describeInvitation(invitation, now);
    return (
      <ListRow
        key={invitation.id}
        title={invitation.email}
        subtitle={
          <Text variant="caption" color={tone === 'neutral' ? 'secondary' : tone}>
            {text}
          </Text>
        }
        icon="mail-outline"
        tone={tone}
        accessibilityLabel={`${invitation.email}, ${text}`}
        onPress={() => setSelectedId(invitation.id)}
      />
    );
  }

  return (
    <DataBoundary source={invitations} isCompact>
      {invitationList =>
        invitationList.length === 0 ? (
          emptyState
        ) : (
          <>
            <SectionLabel>Invited</SectionLabel>
            <Card padding="rows">{sortInvitations(invitationList).map(renderRow)}</Card>
            {selectedInvitation && (
              <InvitationSheet invitation={selectedInvitation} onClose={() => setSelectedId(null)} />
            )}
          </>
        )
      }
    </DataBoundary>
  );
}
