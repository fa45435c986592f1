export function watchDeviceNetwork(onChange: (isConnected: boolean) => void) {
  const report = () => onChange(navigator.onLine);
  window.addEventListener("online", report);
  window.addEventListener("offline", report);
  report();
}
