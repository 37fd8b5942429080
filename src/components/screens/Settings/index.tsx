import type {ReactElement} from 'react';

import {DeleteAccountButton} from 'src/components/account/DeleteAccountButton';
import {SignOutButton} from 'src/components/account/SignOutButton';
import {Screen, Text} from 'src/components/common';
import {APP_VERSION} from 'src/config/version';
import {useOrganisation} from 'src/hooks/useOrganisation';

import {AccountSection} from './components/AccountSection';
import {AppearanceSection} from './components/AppearanceSection';
import {NotificationsSection} from './components/NotificationsSection';
import {OrganisationSection} from './components/OrganisationSection';
import {ProfileCard} from './components/ProfileCard';
import {UnsentWorkSection} from './components/UnsentWorkSection';

export function SettingsScreen(): ReactElement {
  const {member} = useOrganisation();
  return (
    <Screen isRoot title="Settings" subtitle={member.organisationName}>
      <ProfileCard />
      <OrganisationSection />
      <NotificationsSection />
      <UnsentWorkSection />
      <AppearanceSection />
      <AccountSection />
      <SignOutButton />
      <DeleteAccountButton userId={member.userId} />
      <Text variant="caption" color="tertiary" align="center">
        Fieldwatt {APP_VERSION}
      </Text>
    </Screen>
  );
}
