import {DAY_MS, HOUR_MS} from 'domain/time';
import {describeInvitation, sortMembers} from 'src/components/screens/Members/viewModel';

it.each([
  {sentAt: 0, expiresAt: 14 * DAY_MS, expectedText: 'Viewer · Expires in 14 days'},
  {sentAt: 0, expiresAt: HOUR_MS, expectedText: 'Viewer · Expires within a day'},
  {sentAt: 0, expiresAt: 0, expectedText: 'Viewer · Expired'},
  {sentAt: null, expiresAt: DAY_MS, expectedText: 'Viewer · E-mail not sent'},
])('describes an invitation as "$expectedText"', ({expectedText, ...invitation}) => {
  expect(describeInvitation({role: 'viewer', ...invitation}, 0).text).toBe(expectedText);
});

it('lists managers first, and each role by name', () => {
  const members = [
    {displayName: 'Ann', role: 'viewer'},
    {displayName: 'Zoe', role: 'manager'},
    {displayName: 'Ben', role: 'manager'},
  ];

  expect(sortMembers(members).map(({displayName}) => displayName)).toEqual(['Ben', 'Zoe', 'Ann']);
});
