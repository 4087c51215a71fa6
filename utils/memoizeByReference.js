/** Caches the result of `compute` for as long as its only argument, an immutable object, is reachable. */
export function memoizeByReference(compute) {
    const results = new WeakMap();
    return (argument) => {
        if (!results.has(argument)) {
            results.set(argument, compute(argument));
        }
        return results.get(argument);
    };
}
