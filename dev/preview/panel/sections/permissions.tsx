import type {ReactElement} from 'react';
import {useStore} from 'zustand';

import type {PermissionName, PermissionStatus} from 'src/device/permissions';

import {Select, Toggle} from '../controls';
import type {PanelSection, SectionProps} from '../section';

const PERMISSIONS: {name: PermissionName; label: string}[] = [
  {name: 'location', label: 'Location'},
  {name: 'camera', label: 'Camera'},
  {name: 'notifications', label: 'Notifications'},
];

const STATUS_OPTIONS: {value: PermissionStatus; label: string}[] = [
  {value: 'granted', label: 'Granted'},
  {value: 'undetermined', label: 'Not asked yet'},
  {value: 'denied', label: 'Denied'},
];

function PermissionControls({phone}: SectionProps): ReactElement {
  const {permissions} = phone.device;
  const {statuses, promptAnswer} = useStore(permissions.state);
  return (
    <>
      <div className="row">
        {PERMISSIONS.map(({name, label}) => (
          <Select<PermissionStatus>
            key={name}
            label={label}
            value={statuses[name]}
            options={STATUS_OPTIONS}
            onChange={status => permissions.setStatus(name, status)}
          />
        ))}
      </div>
      <Toggle
        label="Refuse when asked"
        isOn={promptAnswer === 'denied'}
        onChange={isOn => permissions.state.setState({promptAnswer: isOn ? 'denied' : 'granted'})}
      />
      <p>A screen reads the permissions when it opens.</p>
    </>
  );
}

export const section: PanelSection = {
  title: 'Permissions',
  icon: 'lock',
  Content: PermissionControls,
};
