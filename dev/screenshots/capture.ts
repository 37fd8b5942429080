/** Usage: npm run screenshots -- [name filters] [--width 320] [--keep] [--reseed], or -- --stop */
import {readdirSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';

import {connectDevServices} from 'dev/functions/devServices';
import {launchBrowser} from 'dev/preview/browser';
import {servePreviewBundle} from 'dev/preview/server';
import {acquireServices, stopKeptServices} from 'dev/runner/acquireServices';
import {PROJECT_ROOT} from 'dev/runner/paths';
import {runScript} from 'dev/runner/runScript';

import {DemoSnapshot} from './demoSnapshot';
import {runScenario} from './runScenario';
import type {Scenario} from './scenario';

const DEFAULT_WIDTH = 390;

/** Selects the scenarios whose own name or file name contains one of `filters`; all, without a filter. */
async function loadScenarios(filters: string[]): Promise<Scenario[]> {
  const directory = path.join(__dirname, 'scenarios');
  const selectedScenarios: Scenario[] = [];
  for (const fileName of readdirSync(directory).sort()) {
    const {scenarios} = (await import(path.join(directory, fileName))) as {scenarios: Scenario[]};
    selectedScenarios.push(
      ...scenarios.filter(
        ({name}) =>
          filters.length === 0 || filters.some(filter => name.includes(filter) || fileName.includes(filter)),
      ),
    );
  }
  if (selectedScenarios.length === 0) {
    throw new Error(`No scenario in ${directory} matches: ${filters.join(', ')}`);
  }
  return selectedScenarios;
}

runScript(async () => {
  const {values: flags, positionals: filters} = parseArgs({
    allowPositionals: true,
    options: {
      width: {type: 'string', default: String(DEFAULT_WIDTH)},
      keep: {type: 'boolean', default: false},
      reseed: {type: 'boolean', default: false},
      stop: {type: 'boolean', default: false},
    },
  });
  if (flags.stop) {
    return stopKeptServices('screenshots');
  }
  const width = Number(flags.width);
  if (!Number.isInteger(width) || width <= 0) {
    throw new Error(`--width must be a positive integer, not "${flags.width}"`);
  }
  const outputDirectory = path.join(PROJECT_ROOT, 'screenshots', width === DEFAULT_WIDTH ? '' : flags.width);
  const scenarios = await loadScenarios(filters);
  const browser = await launchBrowser();

  console.log('Preparing the emulators and the preview…');
  const {environment, release} = await acquireServices({
    name: 'screenshots',
    hasFunctions: true,
    shouldKeep: flags.keep,
  });
  await servePreviewBundle(environment);
  const services = connectDevServices(environment);
  const snapshot = new DemoSnapshot(environment, services);
  if (!flags.keep || flags.reseed || !snapshot.exists()) {
    console.log('Seeding the demo…');
    await snapshot.create();
  }

  let failedCount = 0;
  for (const scenario of scenarios) {
    console.log(scenario.name);
    await snapshot.restore();
    if (!(await runScenario(scenario, {browser, endpoints: environment, services, outputDirectory, width}))) {
      failedCount++;
    }
  }
  await browser.close();
  await release();
  console.log(
    `${scenarios.length - failedCount} scenarios captured in ${outputDirectory}, ${failedCount} failed`,
  );
  return failedCount === 0 ? 0 : 1;
});
