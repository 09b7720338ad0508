/** Repeats the result while the arguments are those of the previous call. Many rules test one fix. */
export function memoizeLast<Args extends unknown[], Result>(
  calculate: (...args: Args) => Result,
): (...args: Args) => Result {
  let last: { args: Args; result: Result } | undefined;
  return (...args) => {
    if (!last?.args.every((arg, index) => arg === args[index]))
      last = { args, result: calculate(...args) };
    return last.result;
  };
}
