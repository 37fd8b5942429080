import {toAppError} from 'src/networking/errors';

it.each(['permission-denied', 'functions/permission-denied'])(
  'words the code %s as a read-only notice',
  code => {
    expect(toAppError({code, message: 'Missing or insufficient permissions.'})).toMatchObject({
      kind: 'permission-denied',
      message: 'You have read-only access here. Ask a manager to make this change.',
    });
  },
);

it('keeps the message of an unknown exception from the user', () => {
  expect(toAppError(new TypeError('undefined is not a function'))).toMatchObject({
    kind: 'unavailable',
    message: 'Fieldwatt can’t be reached right now. Try again in a moment.',
  });
});
