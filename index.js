import {getReactNativePersistence} from 'firebase/auth';
import {AppRegistry} from 'react-native';

import {App} from 'src/App';
import deploymentSettings from 'src/config/deployment.json';
import {parseDeploymentConfig} from 'src/config/deploymentConfig';
import {createNativeDevice} from 'src/device/native';
import {systemClock} from 'src/device/native/clock';
import {createSingleSignOn} from 'src/device/native/singleSignOn';
import {createBackend} from 'src/networking/backend';

import {name as appName} from './app.json';

const config = parseDeploymentConfig(deploymentSettings);

const device = createNativeDevice({
  clock: systemClock,
  singleSignOn: config.singleSignOn === null ? null : createSingleSignOn(config.singleSignOn),
});

const backend = createBackend({
  firebaseOptions: config.firebase,
  functionsUrl: config.functionsUrl,
  persistence: getReactNativePersistence(device.secureStorage),
});

AppRegistry.registerComponent(appName, () => () => <App device={device} backend={backend} />);
