import {NativeModules} from 'react-native';

import {DEFAULT_PORTS, LOOPBACK_HOST, type Endpoints} from 'dev/endpoints';

/** The services run on the host that served this bundle, with the same port offset as its Metro. */
export function getMetroEndpoints(): Endpoints {
  const {scriptURL} = NativeModules.SourceCode.getConstants() as {scriptURL: string};
  // A bundle that is embedded in the app has a file URL.
  const [, host = LOOPBACK_HOST, port = DEFAULT_PORTS.metro] =
    /^https?:\/\/([^/]+):(\d+)\//.exec(scriptURL) ?? [];
  return {host, portOffset: Number(port) - DEFAULT_PORTS.metro};
}
