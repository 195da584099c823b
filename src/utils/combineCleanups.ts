/** Returns one function that calls each unsubscribe or stop function in `cleanups`, in order. */
export function combineCleanups(cleanups: readonly (() => void)[]): () => void {
  return () => cleanups.forEach((cleanup) => cleanup());
}
