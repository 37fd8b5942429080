import {readFileSync} from 'node:fs';

import {APP_VERSION} from 'src/config/version';

it.each([
  {path: 'package.json', expectedText: `"version": "${APP_VERSION}"`},
  {path: 'android/app/build.gradle', expectedText: `versionName "${APP_VERSION}"`},
  {path: 'ios/Fieldwatt.xcodeproj/project.pbxproj', expectedText: `MARKETING_VERSION = ${APP_VERSION};`},
])('shows the version that $path declares', ({path, expectedText}) => {
  expect(readFileSync(path, 'utf8')).toContain(expectedText);
});
