/** The language does not require a registry to ever call its callback. */
class NoopFinalizationRegistry {
  readonly [Symbol.toStringTag] = 'FinalizationRegistry';

  register(): void {}

  unregister(): boolean {
    return false;
  }
}

/**
 * Hermes lacks `FinalizationRegistry`, which `WebGLRenderer` constructs. three uses it only for
 * objects that are collected without `dispose`, and the garden disposes all of its own.
 */
export function polyfillFinalizationRegistry(): void {
  globalThis.FinalizationRegistry ??= NoopFinalizationRegistry;
}
