import { Refusal } from "@fitness/core/refusal";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { isDiskFull, isOutage } from "../database/failures";

const FAULT = { status: 500, code: "fault", message: "Something went wrong on our side. Please try again." };

function refusalOf(error: FastifyError): Pick<typeof FAULT, "status" | "code" | "message"> {
    if (error instanceof Refusal) return error;
    const status = error.statusCode ?? 500;
    if (status === 413) return new Refusal(413, "too_large", "That is too large to send.");
    if (status === 404 || status === 414) return nothingHere();
    if (status === 416) return { status, code: "bad_range", message: "That range is outside the file." };
    if (error.code === "FST_ERR_CTP_INVALID_JSON_BODY") {
        return new Refusal(400, "invalid", "The request is not valid JSON.");
    }
    if (status < 500) return new Refusal(400, "invalid", "The request is malformed.");
    if (isDiskFull(error)) {
        return new Refusal(
            507,
            "storage_full",
            "We have no room to save that just now. Please try again later.",
        );
    }
    if (isOutage(error)) {
        return new Refusal(
            503,
            "unavailable",
            "We can't reach your data just now. Please try again shortly.",
        );
    }
    return FAULT;
}

export const nothingHere = () => new Refusal(404, "not_found", "There is nothing at this address.");

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
    const { status, code, message } = refusalOf(error);
    if (status >= 500) request.log.error({ err: error, req: request }, code);
    void reply
        .status(status)
        .type("application/json")
        .header("cache-control", "no-store")
        .send({ error: { code, message } });
}
