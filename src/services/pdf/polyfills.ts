// The legacy build of pdfjs calls these two methods without a polyfill, and older WebViews lack them.

function withResolvers<Value>(): object {
  let resolve!: (value: Value) => void;
  let reject!: (reason: unknown) => void;
  const promise = new Promise<Value>((resolvePromise, rejectPromise) => {
    resolve = resolvePromise;
    reject = rejectPromise;
  });
  return { promise, resolve, reject };
}

/** Copies the buffer instead of detaching it. Without this method pdfjs renders an incomplete image. */
function transferToFixedLength(this: ArrayBuffer, byteLength = this.byteLength): ArrayBuffer {
  const copy = new Uint8Array(byteLength);
  copy.set(new Uint8Array(this, 0, Math.min(byteLength, this.byteLength)));
  return copy.buffer;
}

function defineMissingMethod(target: object, name: string, method: unknown): void {
  if (!(name in target)) {
    Object.defineProperty(target, name, { value: method, configurable: true, writable: true });
  }
}

defineMissingMethod(Promise, 'withResolvers', withResolvers);
defineMissingMethod(ArrayBuffer.prototype, 'transferToFixedLength', transferToFixedLength);
