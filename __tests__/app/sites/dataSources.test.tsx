import {exec} from 'node:child_process';
import {promisify} from 'node:util';

import {screen} from '@testing-library/react-native';

import {pressButton} from '__tests__/support/interactions';

import {openTestSite} from './support';

async function createKey() {
  const {app} = await openTestSite({assets: [{sourceId: 'Bob’s "roof" $1'}]});
  const copyText = async name => {
    await pressButton(`Copy ${name}`);
    return app.device.sharing.state.getState().clipboardText;
  };
  await pressButton(/Data sources/);
  await pressButton('Create a key');
  await pressButton('Create key');
  const key = await copyText('key');
  await pressButton('Any logger or script');
  const example = await copyText('example');
  await pressButton('Done');
  return {app, key, example};
}

/** Runs the example as a user would, against the Functions emulator, and returns the reply's body. */
async function runExample(example) {
  return JSON.parse((await promisify(exec)(example)).stdout);
}

it('gives an example that the ingest route accepts, and then shows the key’s use', async () => {
  const {example} = await createKey();

  expect(await runExample(example)).toEqual({acceptedCount: 1, rejectedReadings: []});
  expect(await screen.findByText(/Used just now/)).toBeOnTheScreen();
});

it('neither shows nor stores the key after it has been shown once', async () => {
  const {app, key} = await createKey();
  const {storage} = app.device;

  await screen.findByText(`••••${key.slice(-4)} · Not used yet`);

  expect(screen.queryByText(new RegExp(key))).toBeNull();
  expect(
    storage
      .getAllKeys()
      .map(name => storage.getString(name))
      .join(),
  ).not.toContain(key);
});

it('stops accepting a revoked key', async () => {
  const {example} = await createKey();

  await pressButton('Revoke Logger 1');
  await pressButton('Revoke key');
  await screen.findByText('No keys yet');

  expect(await runExample(example)).not.toHaveProperty('acceptedCount');
});

it('asks before leaving loses a new key', async () => {
  await openTestSite();
  await pressButton(/Data sources/);
  await pressButton('Create a key');
  await pressButton('Create key');
  await screen.findByText('Copy it now');

  await pressButton('Back');
  await screen.findByText('Have you copied the key?');
  await pressButton('Stay here');

  expect(screen.getByRole('button', {name: 'Copy key'})).toBeOnTheScreen();
});
