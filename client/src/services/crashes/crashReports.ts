import Bugsnag, { type Event } from "@bugsnag/expo";
import { version } from "@bugsnag/expo/package.json";
import { currentClass } from "../account/session";

const NOTIFIER = { name: "Bugsnag Expo", version, url: "https://github.com/bugsnag/bugsnag-expo" };
const DELIVERY_TIMEOUT_MS = 3000;
/** Addresses, then tokens, invitation codes and record ids, then sign-in codes. */
const PERSONAL = /[^\s@]+(@|%40)\S+|(?=[\w-]*[\d_-]|([a-z]*[A-Z]){5})[\w-]{20,}|\b\d{6}\b/g;

const scrub = (text: string) => text.replace(PERSONAL, "[removed]");

/** Runs after the library's own callbacks, which add the device's id and any thrown value. */
function keepOnlyWhatIsAllowed(event: Event) {
  event.setUser();
  delete event.device.id;
  const { metaData } = (event as Event & { toJSON(): { metaData: object } }).toJSON();
  for (const section of Object.keys(metaData)) event.clearMetadata(section);
  for (const error of event.errors) {
    error.errorMessage = scrub(error.errorMessage);
    for (const frame of error.stacktrace) {
      // On iOS the bundle's folder is named differently on each device.
      frame.file &&= scrub(frame.file.replace(/^.*\//, ""));
      frame.method &&= scrub(frame.method);
    }
  }
  const schoolClass = currentClass();
  if (schoolClass) event.addMetadata("class", { id: schoolClass.id, role: schoolClass.role });
}

async function post(url: string, apiKey: string, event: Event) {
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), DELIVERY_TIMEOUT_MS);
  const headers = {
    "Content-Type": "application/json",
    "Bugsnag-Api-Key": apiKey,
    "Bugsnag-Payload-Version": "4",
    "Bugsnag-Sent-At": new Date().toISOString(),
  };
  const body = JSON.stringify({ apiKey, notifier: NOTIFIER, events: [event] });
  await Promise.allSettled([fetch(url, { method: "POST", headers, body, signal: timeout.signal })]);
  clearTimeout(timer);
}

/** Does nothing without a key. */
export function startCrashReports(
  apiKey = process.env.EXPO_PUBLIC_BUGSNAG_KEY,
  url = process.env.EXPO_PUBLIC_BUGSNAG_URL || "https://notify.bugsnag.com",
) {
  if (!apiKey || Bugsnag.isStarted()) return;
  const client = Bugsnag.start({
    apiKey,
    endpoints: { notify: url, sessions: url },
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    logger: null,
  });
  // The library would keep a report on the device to try again. So this sends it, once.
  client.addOnError(async (event) => {
    event.severity = "error";
    event.unhandled = true;
    keepOnlyWhatIsAllowed(event);
    await post(url, apiKey, event);
    return false;
  });
}

/** For an error that a boundary has caught, which the global handler never sees. */
export function reportCrash(error: Error) {
  if (Bugsnag.isStarted()) Bugsnag.notify(error);
}
