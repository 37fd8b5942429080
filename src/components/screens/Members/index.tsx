import {useState, type ReactElement} from 'react';

import {formatCount} from 'domain/format/numbers';
import {ROLE_LABELS} from 'domain/members/roles';
import type {Member} from 'domain/members/types';
import {Avatar} from 'src/components/account/Avatar';
import {ROLE_APPEARANCE} from 'src/components/account/roleOptions';
import {
  Badge,
  Button,
  Card,
  DataBoundary,
  EmptyState,
  ListRow,
  Screen,
  SectionLabel,
  SkeletonSection,
  Text,
} from 'src/components/common';
import {useMembers} from 'src/hooks/useMembers';
import {useOfflineReason} from 'src/hooks/useOfflineReason';
import {useOrganisation} from 'src/hooks/useOrganisation';
import type {RootScreenProps} from 'src/routes/types';

import {InvitationSection} from './components/InvitationSection';
import {MemberSheet} from './components/MemberSheet';
import {isOnlyManager, sortMembers} from './viewModel';

function MemberRow({
  member,
  isSelf,
  onPress,
}: {
  member: Member;
  isSelf: boolean;
  onPress: () => void;
}): ReactElement {
  const title = isSelf ? `${member.displayName} (you)` : member.displayName;
  return (
    <ListRow
      title={title}
      subtitle={
        <Text variant="caption" color="secondary" numberOfLines={1}>
          {member.email}
        </Text>
      }
      leading={<Avatar member={member} />}
      trailing={<Badge label={ROLE_LABELS[member.role]} tone={ROLE_APPEARANCE[member.role].tone} />}
      hasChevron={false}
      accessibilityLabel={`${title}, ${ROLE_LABELS[member.role]}, ${member.email}`}
      onPress={onPress}
    />
  );
}

/** For managers. */
export function MembersScreen({navigation}: RootScreenProps<'Members'>): ReactElement {
  const {member: self} = useOrganisation();
  const members = useMembers();
  const offlineReason = useOfflineReason();
  const [selectedUserId, setSelectedUserId] = useState<string | null>(null);
  const selectedMember = members.data?.find(({userId}) => userId === selectedUserId);

  return (
    <Screen
      title="Members"
      subtitle={self.organisationName}
      footer={
        <Button
          label="Invite someone"
          icon="person-add"
          disabledReason={offlineReason}
          onPress={() => navigation.navigate('InviteMember')}
        />
      }>
      <DataBoundary source={members} skeleton={<SkeletonSection />}>
        {memberList => (
          <>
            <SectionLabel>{formatCount(memberList.length, 'member')}</SectionLabel>
            <Card padding="rows">
              {sortMembers(memberList).map(member => (
                <MemberRow
                  key={member.id}
                  member={member}
                  isSelf={member.userId === self.userId}
                  onPress={() => setSelectedUserId(member.userId)}
                />
              ))}
            </Card>
            <InvitationSection
              emptyState={
                memberList.length === 1 && (
                  <EmptyState
                    icon="groups"
                    title="Bring your team in"
                    message="Invite engineers to run visits, and owners to follow output and read reports."
                  />
                )
              }
            />
            {selectedMember && (
              <MemberSheet
                member={selectedMember}
                isOnlyManager={isOnlyManager(selectedMember, memberList)}
                onClose={() => setSelectedUserId(null)}
              />
            )}
          </>
        )}
      </DataBoundary>
    </Screen>
  );
}
