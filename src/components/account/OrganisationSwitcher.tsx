import type {ReactElement} from 'react';

import {ROLE_LABELS} from 'domain/members/roles';
import {OptionSheet} from 'src/components/common';
import {useOrganisation} from 'src/hooks/useOrganisation';
import {useSession} from 'src/hooks/useSession';

export function OrganisationSwitcher({
  isVisible,
  onClose,
}: {
  isVisible: boolean;
  onClose: () => void;
}): ReactElement {
  const {member} = useOrganisation();
  const memberships = useSession(state => state.memberships) ?? [];
  const switchOrganisation = useSession(state => state.switchOrganisation);
  return (
    <OptionSheet
      isVisible={isVisible}
      title="Switch organisation"
      options={memberships.map(({orgId, organisationName, role}) => ({
        value: orgId,
        label: organisationName,
        description: ROLE_LABELS[role],
        icon: 'business',
        tone: orgId === member.orgId ? 'accent' : 'neutral',
      }))}
      value={member.orgId}
      onSelect={switchOrganisation}
      onClose={onClose}
    />
  );
}
