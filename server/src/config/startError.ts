/** Stops the start. Its message is the one sentence that the operator sees. */
export class StartError extends Error {}
