import { useEffect, useState, type ComponentType } from "react";
import { useIsOnline } from "../../hooks/useIsOnline";
import { LoadFailure } from "../feedback/QueryView";
import { Spinner } from "../feedback/Spinner";

/**
 * A component in a chunk of its own. Unlike `React.lazy` it tries a failed download again, and it
 * is not held back by the 300 ms for which Suspense keeps a fallback on screen.
 */
export function lazyComponent<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
) {
  let loaded: ComponentType<Props> | undefined;

  return function Lazy(props: Props) {
    const [Loaded, setLoaded] = useState(() => loaded);
    const [error, setError] = useState<unknown>();
    const [attempt, setAttempt] = useState(0);
    const isOnline = useIsOnline();

    useEffect(() => {
      if (Loaded) return;
      setError(undefined);
      load().then((chunk) => {
        loaded = chunk.default;
        setLoaded(() => chunk.default);
      }, setError);
    }, [Loaded, attempt, isOnline]);

    if (Loaded) return <Loaded {...props} />;
    if (!error) return <Spinner />;
    return (
      <LoadFailure error={error} offline={!isOnline} onRetry={() => setAttempt(attempt + 1)} />
    );
  };
}
