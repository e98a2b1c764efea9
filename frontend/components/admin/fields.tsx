import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ChipGroup } from "@/components/general/chip_group";
import { Field as Labelled } from "@/components/general/field";
import { Row } from "@/components/general/row";
import { SwitchRow } from "@/components/general/switch_row";
import { TextField } from "@/components/general/text_field";
import { spacing } from "@/styles/theme";
import type { ChoiceField, Field, Layout, ReferenceField, SwitchField, TypedField } from "./field";
import { ItemPicker } from "./item_picker";
import { ListInput } from "./list_input";
import { MediaInput } from "./media_input";
import { useField } from "./use_field";
import { useChoiceName } from "./use_items";

type Props<Described> = { field: Described; path: string };

/** Draws field descriptions inside a FormProvider. `prefix` is the path of the list entry that holds them. */
export function Fields({ layout, prefix = "" }: { layout: Layout; prefix?: string }) {
    return layout.map((line, place) => (
        <View key={place} style={styles.line}>
            {[line].flat().map((field) => (
                <View key={field.name} style={styles.share}>
                    <Input field={field} path={prefix + field.name} />
                </View>
            ))}
        </View>
    ));
}

function Input({ field, path }: Props<Field>) {
    switch (field.type) {
        case "choice":
        case "choices":
            return <ChoiceInput field={field} path={path} />;
        case "switch":
            return <SwitchInput field={field} path={path} />;
        case "reference":
            return <ReferenceInput field={field} path={path} />;
        case "picture":
        case "clip":
            return <MediaInput field={field} path={path} />;
        case "list":
            return (
                <ListInput
                    field={field}
                    path={path}
                    renderFields={(prefix) => <Fields layout={field.fields} prefix={prefix} />}
                />
            );
        default:
            return <TypedInput field={field} path={path} />;
    }
}

const KEYPADS = {
    text: "text",
    paragraph: "text",
    lines: "text",
    count: "number",
    decimal: "decimal",
    // The decimal keypad has no slash.
    amount: "text",
} as const;

/** A browser's text area does not grow by itself. A phone fits about 36 letters on a line. */
function linesFor(text: string): number {
    const lines = text.split("\n").reduce((sum, line) => sum + 1 + Math.floor(line.length / 36), 0);
    return Math.min(Math.max(lines, 3), 16);
}

function TypedInput({ field, path }: Props<TypedField>) {
    const { words, value, onChange, attach } = useField<string>(field, path);
    const multiline = field.type === "paragraph" || field.type === "lines";
    return (
        <TextField
            {...words}
            ref={attach}
            value={value}
            onChangeText={onChange}
            keypad={KEYPADS[field.type]}
            multiline={multiline}
            numberOfLines={multiline ? linesFor(value) : undefined}
        />
    );
}

function ChoiceInput({ field, path }: Props<ChoiceField>) {
    const { t } = useTranslation("admin");
    const { words, value, onChange } = useField<string | string[] | null>(field, path);
    const options = field.options.map((option) => ({ value: option, label: t(`option.${option}`) }));
    const group = { showLabel: true, label: words.label, error: words.error, options, onChange };
    return (
        <Labelled hint={words.hint}>
            {Array.isArray(value) ? (
                <ChipGroup {...group} multiple value={value} />
            ) : (
                <ChipGroup {...group} value={value} />
            )}
        </Labelled>
    );
}

function SwitchInput({ field, path }: Props<SwitchField>) {
    const { words, value, onChange } = useField<boolean>(field, path);
    return <SwitchRow label={words.label} detail={words.hint} value={value} onChange={onChange} />;
}

function ReferenceInput({ field, path }: Props<ReferenceField>) {
    const { t } = useTranslation();
    const { words, value, onChange } = useField<string | null>(field, path);
    const [picking, setPicking] = useState(false);
    const name = useChoiceName(field.kind, value);
    return (
        <Labelled error={words.error}>
            <Row label={words.label} value={name ?? t("choose")} onPress={() => setPicking(true)} />
            {picking && <ItemPicker field={field} onPick={onChange} onClose={() => setPicking(false)} />}
        </Labelled>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: "row", gap: spacing.md },
    share: { flex: 1 },
});
