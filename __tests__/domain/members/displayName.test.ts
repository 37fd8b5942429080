import {deriveDisplayName, getInitials} from 'domain/members/displayName';

it.each([
  {email: 'sam.jones+pv@example.test', providerName: undefined, expected: 'Sam Jones'},
  {email: 'sam@example.test', providerName: 'Samira Jones', expected: 'Samira Jones'},
  {email: '_@example.test', providerName: ' ', expected: '_@example.test'},
])('derives "$expected" from $email', ({email, providerName, expected}) => {
  expect(deriveDisplayName(email, providerName)).toBe(expected);
});

it('keeps a derived name within the 80 characters that the rules allow', () => {
  expect(deriveDisplayName('sam@example.test', 'x'.repeat(200))).toHaveLength(80);
});

it.each([
  {name: 'Sam', expected: 'S'},
  {name: ' élodie van der Berg ', expected: 'ÉB'},
  {name: '🌞 Team', expected: '🌞T'},
  {name: ' ', expected: ''},
])('abbreviates "$name" as "$expected"', ({name, expected}) => {
  expect(getInitials(name)).toBe(expected);
});
