import { useEffect, useState } from "react";
import { AppProviders } from "./provider/AppProviders";
import { RootNavigator } from "./routes/RootNavigator";
import { startServices } from "./services/startServices";

const starting = startServices();

export function App() {
  const [isStarted, setStarted] = useState(false);
  useEffect(() => void starting.then(() => setStarted(true)), []);

  return (
    isStarted && (
      <AppProviders>
        <RootNavigator />
      </AppProviders>
    )
  );
}
