import type {ReactElement} from 'react';

import {DeleteAccountButton} from 'src/components/account/DeleteAccountButton';
import {SignOutButton} from 'src/components/account/SignOutButton';
import {Screen} from 'src/components/common';
import {useOrganisation} from 'src/hooks/useOrganisation';

import {AppearanceSection} from './components/AppearanceSection';

export function SettingsScreen(): ReactElement {
  const {member} = useOrganisation();
  return (
    <Screen isRoot title="Settings" subtitle={member.organisationName}>
      <AppearanceSection />
      <SignOutButton />
      <DeleteAccountButton userId={member.userId} />
    </Screen>
  );
}
