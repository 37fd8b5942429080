import {assertNoDevelopmentCode, listModuleSizes, sumSizesByPart} from 'dev/native/bundleContents';

describe('assertNoDevelopmentCode', () => {
  it('names a module from dev/', () => {
    expect(() => assertNoDevelopmentCode('ios', ['index.js', 'dev/demo/testLogins.ts'], 'index.js')).toThrow(
      'dev/demo/testLogins.ts',
    );
  });

  it("accepts a package's own dev directory", () => {
    expect(() =>
      assertNoDevelopmentCode('ios', ['index.js', 'node_modules/a/dev/b.js'], 'index.js'),
    ).not.toThrow();
  });

  it('refuses paths that are not relative to the project', () => {
    expect(() => assertNoDevelopmentCode('ios', ['/app/index.js'], 'index.js')).toThrow(
      'do not include its entry',
    );
  });
});

describe('listModuleSizes', () => {
  it('gives each definition to its source, and skips the polyfills', () => {
    const definitions = ['__d(function () {\n  run();\n},0,[1]);\n', '__d(function () {},1,[]);\n'];
    const bundleText = ['var __DEV__ = false;\n', ...definitions].join('');
    expect(listModuleSizes(bundleText, ['__prelude__', 'index.js', 'data.json'])).toEqual([
      {path: 'index.js', sizeBytes: definitions[0].length},
      {path: 'data.json', sizeBytes: definitions[1].length},
    ]);
  });
});

describe('sumSizesByPart', () => {
  it('sums by package and by project directory, largest first', () => {
    const modules = [
      {path: 'src/App.tsx', sizeBytes: 1},
      {path: 'src/theme/index.ts', sizeBytes: 2},
      {path: 'node_modules/firebase/node_modules/@firebase/auth/index.js', sizeBytes: 5},
    ];
    expect(sumSizesByPart(modules)).toEqual([
      ['@firebase/auth', 5],
      ['src/', 3],
    ]);
  });
});
