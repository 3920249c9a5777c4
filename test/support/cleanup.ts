const cleanups = [];

/** Runs `cleanup` after the current test, latest first. */
export function addCleanup(cleanup) {
  cleanups.push(cleanup);
}

export async function runCleanups() {
  for (const cleanup of cleanups.splice(0).reverse()) {
    await cleanup();
  }
}
