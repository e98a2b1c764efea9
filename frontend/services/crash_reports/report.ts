import { ApiError } from "@/api/errors";

export interface CrashReporter {
    /** Takes over uncaught errors, so that they too are sent only as reports. */
    start(): void;
    /** Records a non-fatal error, already made into a report. */
    send(report: Error): void;
}

const KNOWN_TYPES = ["TypeError", "RangeError", "ReferenceError", "SyntaxError", "ApiError"];
/** A route as the contract names it. A filled-in one has ids or dates in it, and does not match. */
const ROUTE = /^(GET|POST|PUT|PATCH|DELETE) (\/[a-z-]+|\/:[a-zA-Z]+)+$/;
const FRAME = /^\s+at ([\w$.]+) \((?:.*[ /])?([\w.-]+\.(?:bundle|jsbundle|js)):(\d+):(\d+)\)$/;

function framesOf({ stack = "", message }: Error): string[] {
    // The message heads the stack, and could hold anything, lines that look like frames included.
    const start = stack.indexOf(message);
    if (start < 0) return [];
    return stack
        .slice(start + message.length)
        .split("\n")
        .flatMap((line) => (FRAME.test(line) ? line.replace(FRAME, "    at $1 ($2:$3:$4)") : []));
}

/**
 * All that may leave the phone: where it happened, the error's type, the HTTP status, the route's pattern and
 * places in the code. The error's message and fields are never copied, since they can hold what she typed.
 */
export function reportOf(error: unknown, place: "sync" | "screen" | "uncaught", route = ""): Error {
    const type = error instanceof Error && KNOWN_TYPES.includes(error.name) ? error.name : "Error";
    const facts = [place, ROUTE.test(route) && route, type, error instanceof ApiError && error.status];
    const report = new Error(facts.filter(Boolean).join(" "));
    report.stack = [`Error: ${report.message}`, ...(error instanceof Error ? framesOf(error) : [])].join(
        "\n",
    );
    return report;
}

/** Names the kind of work and why it could not be read. Neither its key nor its value leaves the phone. */
export function unreadableWorkReport(kind: string, reason: string): Error {
    const report = new Error(`storage ${kind} ${reason}`);
    report.stack = `Error: ${report.message}`;
    return report;
}
