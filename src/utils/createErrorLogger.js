/** Returns a rejection handler for an operation that has no caller to report to. */
export const createErrorLogger = (operationName) => (error) =>
  console.warn(`${operationName} failed: ${error.code ?? error.message}`);
