import {buildSync} from 'esbuild';

import {getBundleOptions} from './bundleOptions';

const OUTPUT_PATH = 'functions/lib/index.js';

buildSync(getBundleOptions('functions/src/index.ts', OUTPUT_PATH));
console.log(`Wrote ${OUTPUT_PATH}`);
