import {inspect, isDeepStrictEqual} from 'node:util';

const MAX_LISTED_KEY_COUNT = 5;
/** Sums in another order differ by rounding. */
const NUMBER_TOLERANCE = 1e-6;

function formatValue(value: unknown): string {
  return inspect(value, {breakLength: Infinity, depth: 4, maxArrayLength: 10, maxStringLength: 200});
}

/** Collects the differences of one check, so that the first does not hide the others. */
export class Comparisons {
  count = 0;
  readonly differences: string[] = [];
  /** Put before the name of each difference. */
  scope = '';

  expectEqual(name: string, actual: unknown, expected: unknown): void {
    this.record(name, isDeepStrictEqual(actual, expected), actual, formatValue(expected));
  }

  expectMatch(name: string, actual: string, pattern: RegExp): void {
    this.record(name, pattern.test(actual), actual, String(pattern));
  }

  expectBetween(name: string, actual: number, min: number, max: number): void {
    this.record(name, actual >= min && actual <= max, actual, `${min} to ${max}`);
  }

  /** An empty `expected` is a difference too, because it would make the comparison vacuous. */
  expectNumbers(
    name: string,
    actual: ReadonlyMap<string, number>,
    expected: ReadonlyMap<string, number>,
  ): void {
    this.expectBetween(`${name}, expected count`, expected.size, 1, Infinity);
    const keys = [...new Set([...expected.keys(), ...actual.keys()])].filter(
      key => !(Math.abs((actual.get(key) ?? NaN) - (expected.get(key) ?? NaN)) <= NUMBER_TOLERANCE),
    );
    this.count += expected.size;
    for (const key of keys.slice(0, MAX_LISTED_KEY_COUNT)) {
      this.record(`${name} (${keys.length} differ), ${key}`, false, actual.get(key), `${expected.get(key)}`);
    }
  }

  private record(name: string, isMet: boolean, actual: unknown, expectation: string): void {
    this.count++;
    if (!isMet) {
      this.differences.push(`${this.scope}${name}: got ${formatValue(actual)}, expected ${expectation}`);
    }
  }
}
