export type Option<Value extends string | number> = {
    value: Value;
    label: string;
    /** What a screen reader says when the label is an abbreviation. */
    spoken?: string;
};
