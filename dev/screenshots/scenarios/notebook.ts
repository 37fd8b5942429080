import {DEMO_SITES} from 'dev/demo/sites';
import {DEMO_ENGINEER, DEMO_VIEWER} from 'dev/demo/testLogins';

import {openAsset, openSite, openTab, pressButton, scrollToHeading, waitUntilLoaded} from '../navigation';
import type {Scenario} from '../scenario';
import {captureUncachedStates, LOAD_CONSOLE_PATTERN, stallFirestore} from '../states';

const [SITE] = DEMO_SITES;

export const scenarios: Scenario[] = [
  {
    name: 'notebook-engineer',
    login: DEMO_ENGINEER,
    async run({page, capture, setOnline}) {
      await openSite(page, SITE.name);
      await pressButton(page, 'Notebooks');
      await waitUntilLoaded(page, 'Show access details');
      await capture('site-notebooks--default');
      await pressButton(page, 'Main hall roof › Inverter B');
      await waitUntilLoaded(page, 'Wiring');
      await capture('notebook--default');
      await pressButton(page, 'Show access details');
      await scrollToHeading(page, 'Quirks');
      await capture('notebook--notes');
      await pressButton(page, 'Edit access');
      await waitUntilLoaded(page, 'Only engineers');
      await capture('note-edit--access');
      await pressButton(page, 'Back');
      await pressButton(page, 'Add note');
      await pressButton(page, 'Save');
      await capture('note-edit--invalid');
      await page.getByLabel('Note', {exact: true}).fill('Spare fuses are in the plant room.');
      await pressButton(page, 'Back');
      await capture('note-edit--discard');
      await pressButton(page, 'Discard');
      await pressButton(page, 'Edit quirk');
      await pressButton(page, 'Delete quirk');
      await capture('note-edit--delete');
      await pressButton(page, 'Cancel');
      await pressButton(page, 'Back');

      await openTab(page, 'History', 'Firmware changed');
      await capture('history--default');
      await pressButton(page, 'Show the notebook before');
      await capture('history--prior-values');
      await pressButton(page, 'Close');

      await openTab(page, 'Notebook', 'Wiring');
      await setOnline(false);
      await pressButton(page, 'Edit firmware');
      await page.getByLabel('Firmware', {exact: true}).fill('1.5');
      await capture('note-edit--firmware');
      await pressButton(page, 'Save');
      await waitUntilLoaded(page, 'Waiting for signal');
      await pressButton(page, 'Show access details');
      await capture('notebook--offline');
      await openTab(page, 'History');
      await capture('history--offline');
    },
  },
  {
    name: 'notebook-empty',
    login: DEMO_ENGINEER,
    async run({page, capture}) {
      await openSite(page, SITE.name);
      await openAsset(page, 'Battery');
      await openTab(page, 'Notebook', 'Wiring');
      await capture('notebook--empty');
      await openTab(page, 'History', 'Nothing here yet');
      await capture('history--empty');
    },
  },
  {
    name: 'notebook-viewer',
    login: DEMO_VIEWER,
    async run({page, capture}) {
      await openSite(page, SITE.name);
      await openAsset(page, 'Heat pump');
      await openTab(page, 'Notebook', 'Wiring');
      await capture('notebook--read-only');
      await openTab(page, 'History', 'Cleared leaves');
      await capture('history--read-only');
    },
  },
  {
    name: 'notebook-load-states',
    // The notebooks of an engineer or a manager are prefetched.
    login: DEMO_VIEWER,
    expectedConsolePattern: LOAD_CONSOLE_PATTERN,
    async run(context) {
      const {page} = context;
      await openSite(page, SITE.name);
      await openAsset(page, 'Heat pump');
      await stallFirestore(context);
      await openTab(page, 'Notebook');
      await captureUncachedStates(context, 'notebook');
    },
  },
];
