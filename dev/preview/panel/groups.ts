import type {PanelSection} from './section';
import {section as acceptance} from './sections/acceptance';
import {section as accounts} from './sections/accounts';
import {section as clock} from './sections/clock';
import {section as files} from './sections/files';
import {section as login} from './sections/login';
import {section as mails} from './sections/mails';
import {section as network} from './sections/network';
import {section as notifications} from './sections/notifications';
import {section as permissions} from './sections/permissions';
import {section as push} from './sections/push';
import {section as readings} from './sections/readings';
import {section as uploads} from './sections/uploads';
import {section as visit} from './sections/visit';

export interface PanelGroup {
  title: string;
  sections: PanelSection[];
}

/** The panel's tabs. */
export const GROUPS: PanelGroup[] = [
  {title: 'Explore', sections: [login, readings, clock]},
  {title: 'Acceptance checks', sections: [acceptance]},
  {title: 'Phone', sections: [visit, network, permissions, files]},
  {title: 'Service failures', sections: [uploads, push, accounts]},
];

/** What the server sends, which is shown below every tab. */
export const MESSAGE_SECTIONS: PanelSection[] = [notifications, mails];
