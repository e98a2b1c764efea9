import { ApiError, UnreachableError } from "@/api/errors";
import { i18n } from "@/locales/i18n";

/** `status` is absent when no answer came. A 401 as an ApiError makes the session refresh its token. */
export function downloadFailure(status?: number): Error {
    return status ? new ApiError(status, "download", i18n.t("failure.other")) : new UnreachableError();
}
