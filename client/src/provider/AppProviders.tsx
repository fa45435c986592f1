import { QueryClientProvider } from "@tanstack/react-query";
import type { PropsWithChildren } from "react";
import { SafeAreaProvider, initialWindowMetrics } from "react-native-safe-area-context";
import { ToastHost } from "../components/feedback/ToastHost";
import { BehindOverlays } from "../components/overlays/BehindOverlays";
import { ConfirmHost } from "../components/overlays/ConfirmHost";
import { queryClient } from "../services/storage/queryClient";
import { DeviceFrame } from "./DeviceFrame";
import { LanguageProvider } from "./LanguageProvider";
import { TapWatcher } from "./TapWatcher";
import { ThemeProvider } from "./ThemeProvider";

export function AppProviders({ children }: PropsWithChildren) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <QueryClientProvider client={queryClient}>
        <DeviceFrame>
          <TapWatcher>
            <LanguageProvider>
              <ThemeProvider>
                <BehindOverlays>{children}</BehindOverlays>
                <ConfirmHost />
                <ToastHost />
              </ThemeProvider>
            </LanguageProvider>
          </TapWatcher>
        </DeviceFrame>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
