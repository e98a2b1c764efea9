/** The server answered with an error. Its message is fit to show her. */
export class ApiError extends Error {
    override name = "ApiError";
    constructor(
        readonly status: number,
        readonly code: string,
        message: string,
    ) {
        super(message);
    }
}

/** No answer came from our server: offline, timed out, or something in between answered in its place. */
export class UnreachableError extends Error {
    override name = "UnreachableError";
}

/** A proxy answered that the server behind it is failing, so her own connection is fine. */
export class ServerDownError extends UnreachableError {
    override name = "ServerDownError";
}

/** Whether her connection may be the cause. */
export function isOffline(error: unknown): boolean {
    return error instanceof UnreachableError && !(error instanceof ServerDownError);
}

/** The account that a call was made for is not the one signed in. */
export class SignedOutError extends Error {
    override name = "SignedOutError";
}

/** Whether the server has judged the request itself, so that sending it again would get the same answer. */
export function isRefused(error: unknown): error is ApiError {
    return error instanceof ApiError && error.status < 500 && ![401, 408, 426, 429].includes(error.status);
}

/** Whether the server turned the call away only because this version of the app is too old. */
export function isUpdateRequired(error: unknown): boolean {
    return error instanceof ApiError && error.status === 426;
}
