import {FIXED_START_TIME} from 'dev/clockState';
import {ControlClient} from 'dev/control/client';
import {resetAppProject} from 'dev/emulatorData';
import {getOrigin} from 'dev/endpoints';
import {connectDevServices} from 'dev/functions/devServices';
import {PushLog} from 'dev/functions/pushLog';
import {getDiskMediaStore} from 'dev/functions/diskMediaStore';

import {registerCleanup} from './cleanup';
import {getTestEnvironment} from './emulators';

/** Erases the data, e-mails and pushes of the project that the Functions emulator serves, and fixes its clock. */
export async function resetAppServer({startTime = FIXED_START_TIME} = {}) {
  const environment = getTestEnvironment();
  const control = new ControlClient(getOrigin(environment, 'control'));
  const services = connectDevServices(environment);
  registerCleanup(services.disconnect);
  await resetAppProject(environment);
  await control.clearMails();
  getDiskMediaStore(services.context).setFaults({});
  const pushLog = new PushLog(environment.dataDirectory);
  pushLog.clear();
  services.clock.setState({fixedTime: startTime});
  return {...services, environment, pushLog, listMails: () => control.listMails()};
}

export type AppServer = Awaited<ReturnType<typeof resetAppServer>>;
