import type { ComponentType } from "react";
import { useChunk } from "../../hooks/chunks/useChunk";
import { LoadFailure } from "../feedback/QueryView";
import { Spinner } from "../feedback/Spinner";

/**
 * A component in a chunk of its own. Unlike `React.lazy` it tries a failed download again, and it
 * is not held back by the 300 ms for which Suspense keeps a fallback on screen.
 */
export function lazyComponent<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
) {
  return function Lazy(props: Props) {
    const { chunk, error, isOnline, retry } = useChunk(load);
    if (chunk) return <chunk.default {...props} />;
    return error ? <LoadFailure error={error} offline={!isOnline} onRetry={retry} /> : <Spinner />;
  };
}
