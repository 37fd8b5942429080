import {getReactNativePersistence, signInWithEmailAndPassword} from 'firebase/auth';
import {AppRegistry, DevSettings} from 'react-native';

import {ControlClient} from 'dev/control/client';
import {createDevBackend} from 'dev/createDevBackend';
import {DEMO_ENGINEER, TEST_LOGINS} from 'dev/demo/testLogins';
import {getOrigin} from 'dev/endpoints';
import {createFakeSingleSignOn} from 'dev/fakes/singleSignOn';
import {App} from 'src/App';
import {createNativeDevice} from 'src/device/native';

import {name as appName} from '../../app.json';
import {getMetroEndpoints} from './metroEndpoints';
import {createSharedClock} from './sharedClock';

const endpoints = getMetroEndpoints();

const device = createNativeDevice({
  clock: createSharedClock(new ControlClient(getOrigin(endpoints, 'control'))),
  singleSignOn: createFakeSingleSignOn(DEMO_ENGINEER.email),
});
const backend = createDevBackend(endpoints, getReactNativePersistence(device.secureStorage));

for (const {email, password} of TEST_LOGINS) {
  DevSettings.addMenuItem(`Sign in as ${email}`, () =>
    signInWithEmailAndPassword(backend.auth, email, password),
  );
}

AppRegistry.registerComponent(appName, () => () => <App device={device} backend={backend} />);
