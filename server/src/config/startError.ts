/** Stops a command. Its message is the one sentence that the operator sees. */
export class StartError extends Error {}

const REASONS: Record<string, string> = {
  EACCES: "permission is denied",
  EPERM: "permission is denied",
  EROFS: "the file system is read-only",
  ENOSPC: "the disk is full",
  EDQUOT: "the disk quota is used up",
  ENOENT: "there is no such file or folder",
  ENOTDIR: "a part of the path is not a folder",
  EEXIST: "a file of that name is in the way",
  EISDIR: "that is a folder",
  EADDRINUSE: "the port is in use",
  EADDRNOTAVAIL: "this machine has no such address",
  ENOTFOUND: "the host name is unknown",
  EAI_AGAIN: "the host name could not be looked up",
  ECONNREFUSED: "the connection was refused",
};

export const errorCode = (error: unknown): string => (error as { code?: string }).code ?? "";

/** Runs a step, and turns its failure into "Cannot `what`: reason; `advice`." */
export async function attempt<Result>(
  what: string,
  advice: string,
  step: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await step();
  } catch (error) {
    if (error instanceof StartError) throw error;
    const reason = REASONS[errorCode(error)] ?? (error as Error).message.split("\n")[0];
    throw new StartError(`Cannot ${what}: ${reason?.replace(/\.$/, "")}; ${advice}.`);
  }
}
