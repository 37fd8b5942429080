import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';

import {ROLE_LABELS} from 'domain/members/roles';
import {OrganisationSwitcher} from 'src/components/account/OrganisationSwitcher';
import {Card, Icon, ListRow, SectionLabel} from 'src/components/common';
import {useOrganisation} from 'src/hooks/useOrganisation';
import {useSession} from 'src/hooks/useSession';
import {selectCanSwitchOrganisation} from 'src/store/sessionStore';

export function OrganisationSection(): ReactElement {
  const navigation = useNavigation();
  const {organisationName, role} = useOrganisation().member;
  const canSwitch = useSession(selectCanSwitchOrganisation);
  const [isSwitching, setIsSwitching] = useState(false);
  return (
    <>
      <SectionLabel>Organisation</SectionLabel>
      <Card padding="rows">
        <ListRow
          icon="business"
          tone="accent"
          title={organisationName}
          subtitle={`Your role: ${ROLE_LABELS[role]}`}
          {...(canSwitch && {
            trailing: <Icon name="swap-horiz" color="accent" />,
            hasChevron: false,
            accessibilityLabel: `${organisationName}, ${ROLE_LABELS[role]}. Switch organisation`,
            onPress: () => setIsSwitching(true),
          })}
        />
        {role === 'manager' && (
          <ListRow
            icon="group"
            tone="info"
            title="Members"
            subtitle="Invite people and set their roles"
            onPress={() => navigation.navigate('Members')}
          />
        )}
      </Card>
      <OrganisationSwitcher isVisible={isSwitching} onClose={() => setIsSwitching(false)} />
    </>
  );
}
