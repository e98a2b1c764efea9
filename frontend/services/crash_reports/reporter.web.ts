import type { CrashReporter } from "./report";

/** Crashlytics has no web SDK, so reports stay in the browser's console. */
export const reporter: CrashReporter = {
    start: () => undefined,
    send: (report) => console.warn(report.stack),
};
