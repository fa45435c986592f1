/** A phone has the whole app in one bundle. */
export const loadChunk = <Chunk>(load: () => Promise<Chunk>) => load();
export const loadChunkAhead = loadChunk;

export function warmUpChunks() {}
