import type { Kind } from "@fitness/core/contract/admin";
import type strings from "@/locales/en/admin.json";

type Strings = typeof strings;
type Named = {
    /** The item's field, and the key of its label. */
    name: keyof Strings["field"];
    hint?: keyof Strings["hint"];
};

export type TypedField = Named & {
    /** `lines` is a list of texts, typed one a line. `amount` is a decimal or a fraction. */
    type: "text" | "paragraph" | "lines" | "count" | "decimal" | "amount";
    /** Left empty, it is null. */
    optional?: boolean;
    initial?: string;
};
type Option = keyof Strings["option"];
/** `choices` takes any number of the options. */
export type ChoiceField = Named & {
    type: "choice" | "choices";
    options: readonly Option[];
    initial?: Option;
};
export type SwitchField = Named & { type: "switch"; initial?: boolean };
export type MediaField = Named & { type: "picture" | "clip"; required?: boolean };
export type ReferenceField = Named & { type: "reference"; kind: Kind };

/** Entries in an order of the editor's choosing. The first field names an entry. */
export type ListField = Named & {
    type: "list";
    entry: keyof Strings["entry"];
    fields: readonly [Field, ...Layout];
    /** Each entry is stored as the value of its one field, not as an object. */
    bare?: boolean;
    /** Each entry has an id of its own. */
    identified?: boolean;
};

export type Field = TypedField | ChoiceField | SwitchField | MediaField | ReferenceField | ListField;

/** Short fields in an array of their own share a line. */
export type Layout = readonly (Field | readonly Field[])[];

/** What a form holds: numbers as she typed them. */
export type FormValues = Record<string, unknown>;
