import {useState, type ReactElement} from 'react';

import type {Member} from 'domain/members/types';
import {RolePicker} from 'src/components/account/RolePicker';
import {BottomSheet, buildConfirmSheetProps, Button, Notice, showToast} from 'src/components/common';
import {useCommand} from 'src/hooks/useCommand';
import {useOfflineReason} from 'src/hooks/useOfflineReason';
import {useOrganisation} from 'src/hooks/useOrganisation';

interface Props {
  member: Member;
  isOnlyManager: boolean;
  onClose: () => void;
}

/** Changes a member's role, or removes them. */
export function MemberSheet({member, isOnlyManager, onClose}: Props): ReactElement {
  const {userId, displayName, email, organisationName} = member;
  const isSelf = useOrganisation().member.userId === userId;
  const offlineReason = useOfflineReason();
  const [role, setRole] = useState(member.role);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const roleChange = useCommand('changeMemberRole');
  const removal = useCommand('removeMember');

  function saveRole(): void {
    roleChange.mutate(
      {userId, role},
      {
        onSuccess() {
          showToast('Role changed');
          onClose();
        },
      },
    );
  }

  if (isConfirmingRemoval) {
    const confirmation = buildConfirmSheetProps({
      isVisible: true,
      title: isSelf ? `Leave ${organisationName}?` : `Remove ${displayName}?`,
      removedItems: [`Access to ${organisationName} and its alerts, straight away`],
      keptItems: ['Past visits, logbook entries and notes', 'The account, and its other organisations'],
      confirmLabel: isSelf ? 'Leave' : 'Remove',
      isBusy: removal.isPending,
      disabledReason: offlineReason,
      errorMessage: removal.error?.message,
      onConfirm: () => removal.mutate({userId}, {onSuccess: onClose}),
      onClose: () => setIsConfirmingRemoval(false),
    });
    return <BottomSheet {...confirmation} />;
  }
  return (
    <BottomSheet
      isVisible
      title={displayName}
      subtitle={email}
      onClose={onClose}
      footer={
        !isOnlyManager && (
          <>
            {roleChange.error && <Notice tone="fault" message={roleChange.error.message} />}
            <Button
              label="Change role"
              isDisabled={role === member.role}
              isBusy={roleChange.isPending}
              disabledReason={offlineReason}
              onPress={saveRole}
            />
            <Button
              label={isSelf ? 'Leave organisation' : 'Remove from organisation'}
              variant="dangerText"
              onPress={() => setIsConfirmingRemoval(true)}
            />
          </>
        )
      }>
      {isOnlyManager ? (
        <Notice message="You’re the only manager. Make someone else a manager before you change your role or leave." />
      ) : (
        <RolePicker value={role} onChange={setRole} />
      )}
      {isSelf && role !== 'manager' && (
        <Notice tone="warning" message="Only another manager can make you a manager again." />
      )}
    </BottomSheet>
  );
}
