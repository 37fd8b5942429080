import type {Appearance} from 'src/theme/appearance';

import type {NewKey} from './viewModel';

export interface LoggerSettings extends Appearance {
  name: string;
  summary: string;
  instructions: string;
  /** Each is labelled with the field or the file that it is pasted into. */
  snippets: {label: string; code: string}[];
  note: string;
}

/** Returns the settings of each supported logger, ready to paste. The organisation and bucket can be anything. */
export function listLoggerSettings({key, readingsUrl}: NewKey): LoggerSettings[] {
  const baseUrl = readingsUrl.replace(/\/v1\/readings$/, '');
  return [
    {
      name: 'Home Assistant',
      summary: 'Through its InfluxDB integration',
      icon: 'home',
      tone: 'wind',
      instructions:
        'In Settings › Devices & services, add the InfluxDB integration, choose version 2, and enter:',
      snippets: [
        {label: 'URL', code: baseUrl},
        {label: 'Token', code: key},
        {label: 'Organization and bucket', code: 'fieldwatt'},
      ],
      note: 'It sends every entity in the building, unless you filter them in configuration.yaml. Fieldwatt keeps history only for the channels that you use.',
    },
    {
      name: 'evcc',
      summary: 'Through its InfluxDB export',
      icon: 'ev-station',
      tone: 'ev_charger',
      instructions: 'Add this to its configuration file, and restart evcc.',
      snippets: [
        {
          label: 'evcc.yaml',
          code: [
            'influx:',
            `  url: ${baseUrl}`,
            `  token: "${key}"`,
            '  org: fieldwatt',
            '  database: fieldwatt',
          ].join('\n'),
        },
      ],
      note: 'Look for pvPower, gridPower, batteryPower and chargePower. They are in watts.',
    },
    {
      name: 'Telegraf',
      summary: 'For Modbus, MQTT and more',
      icon: 'device-hub',
      tone: 'battery',
      instructions: 'Add this to its configuration file, and restart Telegraf.',
      snippets: [
        {
          label: 'telegraf.conf',
          code: [
            '[[outputs.influxdb_v2]]',
            `  urls = ["${baseUrl}"]`,
            `  token = "${key}"`,
            '  organization = "fieldwatt"',
            '  bucket = "fieldwatt"',
            '  timeout = "60s"',
          ].join('\n'),
        },
      ],
      note: 'Each field of each input becomes a channel.',
    },
    {
      name: 'emonHub',
      summary: 'For emonPi and emonBase',
      icon: 'electric-meter',
      tone: 'heat_pump',
      instructions: 'Add this under [interfacers] in its configuration file, and restart emonHub.',
      snippets: [
        {
          label: 'emonhub.conf',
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
        },
      ],
      note: 'emonHub states no units, so you choose one for each channel. Its power is usually in watts.',
    },
  ];
}
