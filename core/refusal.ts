export type RefusalStatus = 400 | 401 | 402 | 403 | 404 | 409 | 413 | 422 | 426 | 429 | 503 | 507;

/** A "no" with a message fit to show her. The server answers with its status. */
export class Refusal extends Error {
    constructor(
        readonly status: RefusalStatus,
        readonly code: string,
        message: string,
    ) {
        super(message);
    }
}

export function found<Value>(value: Value | null | undefined, noun: string): Value {
    if (value == null) throw new Refusal(404, "not_found", `We couldn't find that ${noun}.`);
    return value;
}
