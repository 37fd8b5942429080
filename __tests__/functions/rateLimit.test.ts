import {getCallerKey} from 'functions/src/rateLimit';

it.each([
  {ipAddress: '192.0.2.1', expectedKey: '192.0.2.1'},
  {ipAddress: '::ffff:192.0.2.1', expectedKey: '::ffff:192.0.2.1'},
  {ipAddress: '2001:db8:1:2:3:4:5:6', expectedKey: '2001:db8:1:2'},
  {ipAddress: '2001:db8:1:2::7', expectedKey: '2001:db8:1:2'},
  {ipAddress: '2001:db8::2:3:4:5:6', expectedKey: '2001:db8:0:2'},
  {ipAddress: '::1', expectedKey: '0:0:0:0'},
])('counts $ipAddress as $expectedKey', ({ipAddress, expectedKey}) => {
  expect(getCallerKey(ipAddress)).toBe(expectedKey);
});
