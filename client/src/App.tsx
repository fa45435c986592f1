import { useEffect, useState } from "react";
import { ErrorBoundary } from "./components/feedback/ErrorBoundary";
import { AppProviders } from "./provider/AppProviders";
import { RootNavigator } from "./routes/RootNavigator";
import { startCrashReports } from "./services/crashes/crashReports";
import { startServices } from "./services/startup/startServices";

startCrashReports();
const starting = startServices();

export function App() {
  const [isStarted, setStarted] = useState(false);
  useEffect(() => void starting.then(() => setStarted(true)), []);

  return (
    isStarted && (
      <AppProviders>
        <ErrorBoundary>
          <RootNavigator />
        </ErrorBoundary>
      </AppProviders>
    )
  );
}
