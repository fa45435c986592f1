const PARENT = process.ppid;

/** npm passes a signal only to the shell between us, which some shells do not pass on. */
function isBehindNpm(): boolean {
  const { npm_lifecycle_event: event, npm_lifecycle_script: script = "" } = process.env;
  return (event === "start" || event === "npx") && /yearbook-planner|server\/main\.js/.test(script);
}

export function toldToStop(): Promise<void> {
  return new Promise((resolve) => {
    // The handlers stay on: under npm, one Ctrl+C can arrive twice.
    process.on("SIGINT", resolve).on("SIGTERM", resolve);
    if (isBehindNpm()) setInterval(() => process.ppid !== PARENT && resolve(), 200);
  });
}
