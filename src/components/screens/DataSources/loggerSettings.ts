import type {Appearance} from 'src/theme/appearance';

import type {NewKey} from './viewModel';

export interface LoggerSettings extends Appearance {
  name: string;
  summary: string;
  instructions: string;
  code: string;
  note: string;
}

/** React Native's `URL` is incomplete, so the address is split by this pattern. */
const READINGS_URL_PATTERN = /^((https?):\/\/([^/]+?)(?::(\d+))?(\/.*))\/v1\/readings$/;

/** Returns the settings of each supported logger, ready to paste. The organisation and bucket can be anything. */
export function listLoggerSettings({key, readingsUrl}: NewKey): LoggerSettings[] {
  const [, baseUrl, scheme, host, port, path] = READINGS_URL_PATTERN.exec(readingsUrl) ?? [];
  return [
    {
      name: 'Home Assistant',
      summary: 'Through its InfluxDB integration',
      icon: 'home',
      tone: 'wind',
      instructions: 'Add this to configuration.yaml and restart Home Assistant.',
      code: [
        'influxdb:',
        '  api_version: 2',
        `  ssl: ${scheme === 'https'}`,
        `  host: ${host}`,
        ...(port ? [`  port: ${port}`] : []),
        `  path: ${path}`,
        `  token: "${key}"`,
        '  organization: fieldwatt',
        '  bucket: fieldwatt',
        '  max_retries: 3',
        '  include:',
        '    domains:',
        '      - sensor',
      ].join('\n'),
      note: 'This sends every sensor in the building. Fieldwatt stores history only for the channels that you use.',
    },
    {
      name: 'evcc',
      summary: 'Through its InfluxDB export',
      icon: 'ev-station',
      tone: 'ev_charger',
      instructions: 'Add this to evcc.yaml and restart evcc.',
      code: [
        'influx:',
        `  url: ${baseUrl}`,
        `  token: "${key}"`,
        '  org: fieldwatt',
        '  database: fieldwatt',
      ].join('\n'),
      note: 'Look for pvPower, gridPower, batteryPower and chargePower. They are in watts.',
    },
    {
      name: 'Telegraf',
      summary: 'For Modbus, MQTT and more',
      icon: 'device-hub',
      tone: 'battery',
      instructions: 'Add this to telegraf.conf and restart Telegraf.',
      code: [
        '[[outputs.influxdb_v2]]',
        `  urls = ["${baseUrl}"]`,
        `  token = "${key}"`,
        '  organization = "fieldwatt"',
        '  bucket = "fieldwatt"',
        '  timeout = "60s"',
      ].join('\n'),
      note: 'Each field of each input becomes a channel.',
    },
    {
      name: 'emonHub',
      summary: 'For emonPi and emonBase',
      icon: 'electric-meter',
      tone: 'heat_pump',
      instructions: 'Add this under [interfacers] in emonhub.conf and restart emonHub.',
      code: [
        '[[fieldwatt]]',
        '  Type = EmonHubEmoncmsHTTPInterfacer',
        '  [[[init_settings]]]',
        '  [[[runtimesettings]]]',
        '    subchannels = ToEmonCMS,',
        `    url = ${baseUrl}`,
        `    apikey = ${key}`,
        '    senddata = 1',
        '    sendnames = 1',
        '    sendstatus = 0',
      ].join('\n'),
      note: 'emonHub states no units, so you choose one for each channel. Its power is usually in watts.',
    },
  ];
}
