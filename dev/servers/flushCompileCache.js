const { flushCompileCache } = require('node:module');

/** Long enough for a function to finish its first call, which loads more modules. */
const FLUSH_DELAY_MS = 15_000;

// Node saves its compile cache at a normal exit, and the emulator kills its function processes.
setTimeout(flushCompileCache, FLUSH_DELAY_MS).unref();
