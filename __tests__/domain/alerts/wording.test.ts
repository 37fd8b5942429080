import {buildTestAlert} from '__tests__/support/alerts';
import {BUILT_IN_RULES} from 'domain/alerts/builtInRules';
import {describeAlert, describeAlertSubject, describeRule} from 'domain/alerts/wording';

const SAM = {userId: 'sam', displayName: 'Sam'};
const RULE = {metric: 'soc_pct', operator: 'lt', threshold: 12.5, durationMin: 90, severity: 'info'};

it.each([
  {kind: 'threshold', rule: RULE, headline: 'State of charge below 12.5%'},
  {kind: 'deviation', evidence: {value: 32, expectedKw: 50}, headline: 'Producing 36% less than expected'},
  {
    kind: 'deviation',
    evidence: {value: -1, expectedKw: 50},
    headline: 'Producing none of the expected power',
  },
  {kind: 'outage', headline: 'Stopped producing'},
  {kind: 'fault', evidence: {value: 4021}, headline: 'Reporting fault code 4021'},
  {kind: 'offline', headline: 'Stopped sending readings'},
  {kind: 'degradation', evidence: {value: 14.2}, headline: 'Producing 14% less than in its first months'},
  {kind: 'overdue', visitUser: SAM, headline: 'Sam didn’t check out on time'},
  {kind: 'tracking_lost', visitUser: SAM, headline: 'Lost track of Sam'},
])('describes $kind as "$headline"', ({headline, ...fields}) => {
  expect(describeAlert(buildTestAlert(fields))).toBe(headline);
});

it.each([
  {rule: RULE, sentence: 'Raise an info alert when state of charge is below 12.5% for 1 h 30 min.'},
  {
    rule: {...BUILT_IN_RULES.deviation, threshold: 20, durationMin: 0},
    sentence: 'Raise a warning as soon as power is more than 20% below expected.',
  },
])('describes a rule as "$sentence"', ({rule, sentence}) => {
  expect(describeRule(rule)).toBe(sentence);
});

it('names the asset before its site', () => {
  expect(describeAlertSubject(buildTestAlert())).toBe('Roof · Mill Lane');
});
