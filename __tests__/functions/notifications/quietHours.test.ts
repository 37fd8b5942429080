import {getMutedUntil} from 'functions/src/notifications/quietHours';

const NIGHT = {quietStart: '21:00', quietEnd: '07:00', timezone: 'Europe/Helsinki'};
const LUNCH = {quietStart: '12:00', quietEnd: '13:00', timezone: 'Asia/Kolkata'};

it.each([
  {preferences: NIGHT, now: '2026-06-16T20:59:59+03:00', end: null},
  {preferences: NIGHT, now: '2026-06-16T21:00:00+03:00', end: '2026-06-17T07:00+03:00'},
  {preferences: NIGHT, now: '2026-06-17T06:59:59+03:00', end: '2026-06-17T07:00+03:00'},
  {preferences: NIGHT, now: '2026-06-17T07:00:00+03:00', end: null},
  {preferences: NIGHT, now: '2026-03-28T23:00:00+02:00', end: '2026-03-29T07:00+03:00'},
  {preferences: NIGHT, now: '2026-10-24T23:00:00+03:00', end: '2026-10-25T07:00+02:00'},
  {preferences: LUNCH, now: '2026-06-16T12:30:00+05:30', end: '2026-06-16T13:00+05:30'},
  {preferences: LUNCH, now: '2026-06-16T23:00:00+05:30', end: null},
  {preferences: {...NIGHT, timezone: 'Mars/Olympus'}, now: '2026-06-16T22:00Z', end: '2026-06-17T07:00Z'},
])('mutes a warning at $now until $end', ({preferences, now, end}) => {
  expect(getMutedUntil(preferences, 'warning', Date.parse(now))).toBe(end && Date.parse(end));
});
