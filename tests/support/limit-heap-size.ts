// Jest kills a worker that takes over 500 ms to exit, and warns of a leak. V8 keeps the sandboxes of finished
// test files until the heap exceeds 1 GB, and releasing that much memory at exit can take longer.
const MAX_HEAP_BYTES = 400 * 1024 * 1024;

// `gc` is undefined when Jest runs the tests without workers.
if (process.memoryUsage().heapUsed > MAX_HEAP_BYTES) globalThis.gc?.();
