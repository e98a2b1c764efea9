import { reportOf, unreadableWorkReport } from "./report";
import { reporter } from "./reporter";

const sent = new Set<string | undefined>();

/** Once a launch each, since a failed sync is retried for as long as it fails. */
function sendOnce(report: Error): void {
    if (sent.has(report.stack)) return;
    sent.add(report.stack);
    reporter.send(report);
}

export const crashReports = {
    start: () => reporter.start(),
    syncFailed: (error: unknown, route: string) => sendOnce(reportOf(error, "sync", route)),
    workUnreadable: (kind: string, reason: string) => sendOnce(unreadableWorkReport(kind, reason)),
    screenFailed: (error: unknown) => sendOnce(reportOf(error, "screen")),
};
