const MAX_RESULT_COUNT = 1000;

/** Returns the pure function `compute` with a cache of its results, which is emptied when it is full. */
export function memoize<Input extends string | number, Result>(
  compute: (input: Input) => Result,
): (input: Input) => Result {
  const results = new Map<Input, Result>();
  return input => {
    let result = results.get(input);
    if (result === undefined) {
      if (results.size === MAX_RESULT_COUNT) {
        results.clear();
      }
      result = compute(input);
      results.set(input, result);
    }
    return result;
  };
}
