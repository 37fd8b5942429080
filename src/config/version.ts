/** A test checks that it equals the version in package.json and the phone projects. */
export const APP_VERSION = '1.2.0';
