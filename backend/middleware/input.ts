import { Refusal } from "@fitness/core/refusal";
import type { FastifyInstance } from "fastify";
import { z } from "zod";

const KINDS: Record<string, string> = {
    string: "text",
    number: "a number",
    int: "a whole number",
    boolean: "true or false",
    array: "a list",
    object: "a JSON object",
};

/** Wording for the checks that the contract gives no message of their own. */
const wording: z.core.$ZodErrorMap = (issue) => {
    const unit = issue.origin === "array" ? " items" : issue.origin === "string" ? " characters" : "";
    const verb = unit ? "have" : "be";
    if (issue.input === undefined) return "is required";
    if (issue.code === "invalid_type") return `must be ${KINDS[issue.expected] ?? issue.expected}`;
    if (issue.code === "invalid_value") return `must be one of: ${issue.values.join(", ")}`;
    if (issue.code === "too_big") return `must ${verb} at most ${issue.maximum}${unit}`;
    if (issue.code === "too_small") return `must ${verb} at least ${issue.minimum}${unit}`;
    return "is not valid";
};

function refusalOf([issue]: z.core.$ZodIssue[]): Refusal {
    const field = issue?.path.map(String).join(".");
    const message = issue?.message ?? "is not valid";
    const isSentence = /^[A-Z]/.test(message);
    const subject = field ? `${field}${isSentence ? ":" : ""} ` : isSentence ? "" : "The request ";
    return new Refusal(400, "invalid", `${subject}${message}`.replace(/\.?$/, "."));
}

/** The parsed value, or a 400 that names the first field at fault. */
export function parseInput<Value>(schema: z.ZodType<Value>, input: unknown): Value {
    const result = schema.safeParse(input, { error: wording });
    if (!result.success) throw refusalOf(result.error.issues);
    return result.data;
}

export function registerInput(app: FastifyInstance): void {
    app.setValidatorCompiler<z.ZodType>(({ schema }) => {
        const compiled = z.compile(schema);
        return (input) => {
            try {
                return { value: parseInput(compiled, input) };
            } catch (error) {
                return { error: error as Error };
            }
        };
    });

    // Clients often name a content type on a call that has no body.
    const parseJson = app.getDefaultJsonParser("error", "error");
    app.removeAllContentTypeParsers();
    app.addContentTypeParser<string>("application/json", { parseAs: "string" }, (request, body, done) =>
        body === "" ? done(null, undefined) : parseJson(request, body, done),
    );
    app.addContentTypeParser<Buffer>("*", { parseAs: "buffer" }, (_request, body, done) =>
        done(
            body.length === 0 ? null : new Refusal(400, "invalid", "Send the request as application/json."),
            undefined,
        ),
    );
}
