import { failureCode, rootCause } from "../database/failures";

// Drivers and mail servers quote the values that they refuse.
const QUOTED_OR_ADDRESS = /".*"|'.*'|\S+@\S+/gs;

export function describeError(error: unknown) {
    const cause = rootCause(error);
    const { name, message, stack = "" } = cause instanceof Error ? cause : new Error("A value was thrown.");
    return {
        type: name,
        code: failureCode(error),
        message: message.replace(QUOTED_OR_ADDRESS, "[hidden]"),
        stack:
            stack
                .replace(message, "")
                .match(/^ +at .*/gm)
                ?.join("\n") ?? "",
    };
}
