import fc from "fast-check";
import { z } from "zod";

const HOSTILE = [
    ...[undefined, null, true, [], {}, [null], [[]], { length: 1e9 }, { toString: 1 }],
    ...[0, -1, 0.5, 2 ** 31, 2 ** 53, -1e308, 1e308, 5e-324],
    ...["", " ", "\0", "a\0b", "\ud800", "💪".repeat(15), "x".repeat(3_000), "NaN", "12", "62,5"],
    ...["'; select 1; --", "%_\\", "<b>", "../..", "__proto__", "constructor", "$1"],
    ...["2027-02-30", "0000-00-00", "1970-01-01", "2998-12-31", "9999-12-31", "2027-01-06T25:00:00Z"],
    ...["1970-01-01T00:00:00+14:00", "2998-12-31T23:59:59-12:00", "00000000-0000-0000-0000-000000000000"],
];

/** Values that mean something to the server, by the field's name or by its format. */
export type Known = Record<string, unknown[]>;

function valid(schema, name: string, known: Known): fc.Arbitrary<unknown> {
    const inner = (part, partName = name) => nearValid(part, partName, known);
    const options =
        schema.anyOf ??
        schema.oneOf ??
        (Array.isArray(schema.type) && schema.type.map((type) => ({ ...schema, type })));
    if (options) return fc.oneof(...options.map((option) => valid(option, name, known)));
    if (schema.enum || "const" in schema) return fc.constantFrom(...(schema.enum ?? [schema.const]));

    switch (schema.type) {
        case "object": {
            const fields = Object.entries(schema.properties ?? {}).map(([key, part]) => [
                key,
                inner(part, key),
            ]);
            return fc.record(Object.fromEntries(fields), {
                requiredKeys: schema.required ?? [],
                noNullPrototype: true,
            });
        }
        case "array":
            return fc.array(inner(schema.items ?? {}), {
                minLength: schema.minItems,
                maxLength: (schema.minItems ?? 0) + 2,
            });
        case "integer":
        case "number": {
            const [min, max] = [schema.minimum ?? 0, schema.maximum ?? 100];
            return fc.constantFrom(min, max, Math.min(min + 1, max), Math.min(min + 10, max));
        }
        case "string": {
            const meaningful = known[name] ?? known[schema.format];
            if (meaningful) return fc.constantFrom(...meaningful);
            return fc.string({ unit: "grapheme", minLength: schema.minLength, maxLength: schema.maxLength });
        }
        case "boolean":
            return fc.boolean();
        default:
            return fc.constant(null);
    }
}

function nearValid(schema, name: string, known: Known): fc.Arbitrary<unknown> {
    return fc.oneof(
        { weight: 9, arbitrary: valid(schema, name, known) },
        { weight: 1, arbitrary: fc.constantFrom(...HOSTILE) },
    );
}

/** Input that follows the schema but for a hostile value here and there, so that some of it reaches the rules. */
export function inputFor(schema: z.ZodType | undefined, known: Known): fc.Arbitrary<unknown> {
    if (!schema) return fc.constant(undefined);
    return nearValid(z.toJSONSchema(schema, { io: "input", unrepresentable: "any" }), "", known);
}
