import { expect, test } from "vitest";
import { INITIAL_SYNC_STATE, reduceSync } from "@/state/sync_state";

const after = (...events) => events.reduce(reduceSync, INITIAL_SYNC_STATE);

test("asking during a round calls for one more round", () => {
    expect(after("asked", "roundStarted", "asked").askedAgain).toBe(true);
});

test("a round answers all that was asked before it began", () => {
    expect(after("asked", "roundStarted", "asked", "asked", "roundStarted").askedAgain).toBe(false);
});

test("failures in a row are counted", () => {
    expect(after("asked", "failed", "asked", "failed")).toMatchObject({
        phase: "waitingToRetry",
        failures: 2,
    });
});

test("a slow retry does not hide that the server is unreachable", () => {
    expect(after("asked", "failed", "asked", "callTookLong").connection).toBe("unreachable");
});

test("going offline does not withdraw the request to update", () => {
    expect(after("asked", "versionRefused", "asked", "failed").updateRequired).toBe(true);
});

test.each(["asked", "succeeded", "failed", "versionRefused", "signedOut"])(
    "%s cannot undo a stop",
    (event) => {
        expect(after("asked", "stopped", event).phase).toBe("stopped");
    },
);
