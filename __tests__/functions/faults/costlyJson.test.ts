import {createLoggerSite} from '__tests__/support/loggerSite';

/** It is malformed, so the parser would answer 400. */
const NESTED_ARRAYS = '['.repeat(600_000);

it.each([
  ['/v1/readings', NESTED_ARRAYS],
  ['/input/bulk', `data=${NESTED_ARRAYS}`],
  ['/input/post', `fulljson=${NESTED_ARRAYS}`],
])('refuses JSON with too many containers at %s before parsing it', async (path, body) => {
  const site = await createLoggerSite();

  expect((await site.post(path, body, {authorization: `Bearer ${site.key}`})).status).toBe(413);
});
