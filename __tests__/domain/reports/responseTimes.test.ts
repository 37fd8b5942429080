import {buildTestAlert} from '__tests__/support/alerts';
import {calculateAlertResponse} from 'domain/reports/responseTimes';

it.each([
  {resolution: 'cleared', resolveMs: 500},
  {resolution: 'withdrawn', resolveMs: null},
  {resolution: 'superseded', resolveMs: null},
])('gives a $resolution alert $resolveMs as its time to resolve', ({resolution, resolveMs}) => {
  const alert = buildTestAlert({openedAt: 1000, resolvedAt: 1500, resolution});

  expect(calculateAlertResponse(alert, [])).toMatchObject({resolveMs});
});
