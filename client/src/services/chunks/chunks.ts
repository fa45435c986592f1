/** A phone has the whole app in one bundle. */
export const recoverChunks: (hasTriedAgain: boolean) => Promise<void> = async () => {};
