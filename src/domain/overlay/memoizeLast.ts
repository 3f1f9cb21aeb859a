/** Returns the previous result, by identity, as long as every argument is identical to the previous one. */
export function memoizeLast<Arguments extends unknown[], Result>(
  compute: (...args: Arguments) => Result,
): (...args: Arguments) => Result {
  let last: { args: Arguments; result: Result } | null = null;
  return (...args) => {
    if (!last || !areIdentical(args, last.args)) last = { args, result: compute(...args) };
    return last.result;
  };
}

function areIdentical(first: readonly unknown[], second: readonly unknown[]): boolean {
  return first.length === second.length && first.every((value, index) => value === second[index]);
}
