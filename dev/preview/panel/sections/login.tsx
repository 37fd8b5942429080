import {onAuthStateChanged} from 'firebase/auth';
import {useEffect, useState, type ReactElement} from 'react';

import {DEMO_MANAGER, TEST_LOGINS} from 'dev/demo/testLogins';

import {ActionRow} from '../controls';
import type {PanelSection, SectionProps} from '../section';

function LoginControls({phone}: SectionProps): ReactElement {
  const [email, setEmail] = useState<string | null>(null);
  useEffect(() => onAuthStateChanged(phone.backend.auth, user => setEmail(user?.email ?? null)), [phone]);
  return (
    <>
      <ActionRow
        actions={TEST_LOGINS.map(login => ({
          label: login.displayName,
          isSelected: login.email === email,
          run: () => phone.signIn(login),
        }))}
      />
      <p>
        {email === null ? 'Signed out' : `Signed in as ${email}`}. Every test login has the password{' '}
        <code>{DEMO_MANAGER.password}</code>.
      </p>
    </>
  );
}

export const section: PanelSection = {title: 'Login', icon: 'person', Content: LoginControls};
