import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {parseArgs} from 'node:util';

import {runScript} from 'dev/runner/runScript';

import {previewImport} from './previewImport';

const USAGE =
  'Usage: npm run --silent preview-import -- FILE --timezone ZONE --capacity-kw N ' +
  '[--column NAME] [--kind lifetime|daily|interval|power] [--unit UNIT] [--date-format FORMAT]';

runScript(async () => {
  const {positionals, values} = parseArgs({
    allowPositionals: true,
    options: {
      timezone: {type: 'string'},
      'capacity-kw': {type: 'string'},
      column: {type: 'string'},
      kind: {type: 'string'},
      unit: {type: 'string'},
      'date-format': {type: 'string'},
    },
  });
  const {timezone, 'capacity-kw': capacityText, 'date-format': dateFormat, ...columnOptions} = values;
  if (positionals.length !== 1 || timezone === undefined || capacityText === undefined) {
    throw new Error(USAGE);
  }
  // npm runs scripts in the project's root, and keeps the caller's directory in INIT_CWD.
  const bytes = await readFile(path.resolve(process.env.INIT_CWD ?? '', positionals[0]));
  const options = {timezone, capacityKw: Number(capacityText), dateFormat, ...columnOptions};
  console.log(JSON.stringify(previewImport(bytes, options, Date.now())));
});
