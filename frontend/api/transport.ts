import type { Input, Reply, Route } from "@fitness/core/contract/endpoints";
import { create, type AxiosInstance, type AxiosRequestConfig, type CreateAxiosDefaults } from "axios";
import { ApiError, ServerDownError, UnreachableError } from "./errors";

const TIMEOUT_MS = 20_000;
const WIFI_NEEDS_SIGN_IN = 511;

export type RequestOptions = Pick<AxiosRequestConfig, "data" | "params" | "timeout" | "responseType"> & {
    headers?: Record<string, string>;
};

/** Sends one request of the contract. `data` in the options takes the place of a JSON body. */
export type Call = <R extends Route>(
    route: R,
    input: Input<R>,
    options?: RequestOptions,
) => Promise<Reply<R>>;

/** Fields that the path names go into it, and the rest into the query or the body. */
function requestFor(route: Route, input: unknown): AxiosRequestConfig {
    const [method, pattern = ""] = route.split(" ");
    const fields: Record<string, unknown> = { ...(input as object) };
    const url = pattern.replace(/:(\w+)/g, (_, name: string) => {
        const value = encodeURIComponent(String(fields[name]));
        delete fields[name];
        return value;
    });
    return method === "GET" || method === "DELETE"
        ? { method, url, params: fields }
        : { method, url, data: fields };
}

export function createTransport(defaults: CreateAxiosDefaults): Call {
    let http: AxiosInstance | undefined;
    return async (route, input, options) => {
        // Made at the first call, so that axios does not run before the first screen.
        http ??= create({ timeout: TIMEOUT_MS, validateStatus: null, ...defaults });
        const { status, data } = await http
            .request({ ...requestFor(route, input), ...options })
            .catch((error: Error) => Promise.reject(new UnreachableError(error.message)));
        // A captive portal or a proxy can answer with any status. Only our own JSON counts as an answer.
        if (status < 300 && typeof data === "object") return data;
        const error: { code?: string; message?: string } | undefined = data?.error;
        if (error?.code && error.message) throw new ApiError(status, error.code, error.message);
        const message = `Unexpected reply with status ${status}`;
        throw status >= 500 && status !== WIFI_NEEDS_SIGN_IN
            ? new ServerDownError(message)
            : new UnreachableError(message);
    };
}
