import { Refusal } from "@fitness/core/refusal";
import { ApiError, ServerDownError, UnreachableError } from "@/api/errors";
import { i18n } from "@/locales/i18n";

export function messageOf(error: unknown): string {
    if (error instanceof Refusal || error instanceof ApiError) return error.message;
    if (error instanceof ServerDownError) return i18n.t("failure.server");
    return i18n.t(error instanceof UnreachableError ? "failure.unreachable" : "failure.other");
}

/** The code of a refusal, whether a rule on the phone or the server gave it. */
export function codeOf(error: unknown): string | undefined {
    return error instanceof Refusal || error instanceof ApiError ? error.code : undefined;
}
