import {isFixedSection} from 'domain/notebooks/notes';
import type {NotebookEdit} from 'domain/notebooks/types';
import {DAY_MS} from 'domain/time';

import {runMemberCommand} from './runCommand';
import type {DemoServices} from './services';
import {DEMO_ENGINEER, DEMO_MANAGER, type TestLogin} from './testLogins';

interface DemoEdit extends Pick<NotebookEdit, 'assetId' | 'section' | 'body'> {
  daysAgo: number;
  baseBody?: string;
  /** The engineer by default. */
  login?: TestLogin;
}

/** Oldest first. The phone numbers are from Ofcom's range for drama. */
const DEMO_EDITS: DemoEdit[] = [
  {
    daysAgo: 29.1,
    login: DEMO_MANAGER,
    assetId: 'hall-inverter-b',
    section: 'access',
    body: 'Sign in at reception first.\n- Plant room key safe: `4711`\n- Caretaker: +44 7700 900461\n- **No roof work** during break times',
  },
  {
    daysAgo: 27.05,
    assetId: 'hall-inverter-b',
    section: 'wiring',
    body: '- AC: board DB2, **way 6**, 50 A\n- MPPT 1: strings 1 and 2, east half\n- MPPT 2: strings 3 and 4, west half\n- DC isolator is behind the stage curtain',
  },
  {
    daysAgo: 27,
    assetId: 'sports-roof',
    section: 'quirk',
    body: 'Gulls nest under the north row from April to July. Wear a hard hat.',
  },
  {
    daysAgo: 21.9,
    login: DEMO_MANAGER,
    assetId: 'turbine-2',
    section: 'access',
    body: 'Moor gate padlock: `2090`. Close it behind you, there are ponies.\n**Two people** for any climb.',
  },
  {
    daysAgo: 18.95,
    login: DEMO_MANAGER,
    assetId: 'hall-inverter-b',
    section: 'general',
    body: 'Warranty runs to March 2031. Quote the serial number and attach the service record.',
  },
  {
    daysAgo: 11.9,
    assetId: 'school-heat-pump',
    section: 'quirk',
    body: 'Loses about 0.1 bar a month. The filling loop is under the buffer tank.',
  },
  {
    daysAgo: 7,
    assetId: 'turbine-2',
    section: 'quirk',
    body: 'Fault `214` often follows a gusty night.\n1. Check the yaw brake pads\n2. Reset at the tower base',
  },
  {daysAgo: 4.08, assetId: 'hall-inverter-b', section: 'firmware', body: '1.4', baseBody: '1.2'},
  {
    daysAgo: 4.07,
    assetId: 'hall-inverter-b',
    section: 'quirk',
    body: 'Takes **three minutes** to reconnect after a restart. The display stays blank meanwhile.',
  },
];

/** Sends each edit through the server's own command, on a clock that is set back to the edit's time. */
export async function seedNotebooks(services: DemoServices): Promise<void> {
  const now = services.context.clock.now();
  for (const [index, {daysAgo, login = DEMO_ENGINEER, baseBody = '', ...edit}] of DEMO_EDITS.entries()) {
    const editedAt = Math.round(now - daysAgo * DAY_MS);
    const context = {...services.context, clock: {now: () => editedAt}};
    const noteId = isFixedSection(edit.section) ? null : `demo-note-${index}`;
    await runMemberCommand(context, login, 'editNotebook', {...edit, noteId, baseBody, editedAt});
  }
}
