/** Defers `create` to the first call, so that loading the app builds no vocabulary index. */
export function createLazy<Value extends object>(create: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= create());
}
