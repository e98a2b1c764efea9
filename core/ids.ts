import { parse, v5 } from "uuid";

const NAMESPACE = parse("6f1c1f0e-8a3b-4d52-9c67-2b5e0a7d41c3");

/** The same parts give the same uuid everywhere, so a phone can name a row before the server has it. */
export function derivedId(...parts: (string | number)[]): string {
    return v5(parts.join(":"), NAMESPACE);
}
