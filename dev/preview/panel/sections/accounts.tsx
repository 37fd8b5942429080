import {useEffect, useState, type ReactElement} from 'react';
import {useStore} from 'zustand';

import type {FakeSingleSignOn} from 'dev/fakes/singleSignOn';

import {Select, Toggle} from '../controls';
import type {PanelSection, SectionProps} from '../section';

function SingleSignOnControls({state}: Pick<FakeSingleSignOn, 'state'>): ReactElement {
  const {email, outcome} = useStore(state);
  return (
    <>
      <label className="field">
        Address at the single sign-on provider
        <input type="email" value={email} onChange={event => state.setState({email: event.target.value})} />
      </label>
      <Select
        label="Next single sign-on"
        value={outcome}
        options={[
          {value: 'authorize', label: 'Succeeds'},
          {value: 'cancel', label: 'Is cancelled'},
          {value: 'fail', label: 'Fails'},
        ]}
        onChange={nextOutcome => state.setState({outcome: nextOutcome})}
      />
    </>
  );
}

function AccountControls({phone, control}: SectionProps): ReactElement {
  const {singleSignOn} = phone.device;
  const [isMailRefused, setIsMailRefused] = useState(false);
  // The setting is the server's, so it outlasts a reload of this page.
  useEffect(() => void control.isMailRefused().then(setIsMailRefused), [control]);
  return (
    <>
      <Toggle
        label="SMTP server refuses e-mail"
        isOn={isMailRefused}
        onChange={isOn => control.setMailRefused(isOn).then(() => setIsMailRefused(isOn))}
      />
      {singleSignOn && <SingleSignOnControls state={singleSignOn.state} />}
    </>
  );
}

export const section: PanelSection = {
  title: 'E-mail and single sign-on',
  icon: 'key',
  Content: AccountControls,
};
