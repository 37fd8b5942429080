import {assertNoDevelopmentCode, sumSizesByPart} from 'dev/native/bundleContents';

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
