import { nameOf } from "@fitness/core/content/editing/library";
import { Fragment, use, useState, type ReactNode } from "react";
import { get, useFieldArray, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ask } from "@/util/ask";
import { Button, ButtonRow } from "@/components/general/button";
import { Field as Labelled } from "@/components/general/field";
import { Icon } from "@/components/general/icon";
import { IconButton } from "@/components/general/icon_button";
import { Row, Rows } from "@/components/general/row";
import { phone } from "@/state/current_account";
import { spacing, useTheme } from "@/styles/theme";
import { entryDetail } from "./entry_detail";
import type { FormValues, ListField } from "./field";
import { formValuesOf } from "./form_values";
import { ItemPicker } from "./item_picker";
import { OrderPanel } from "./order_panel";
import { useFieldTexts, type Problem } from "./use_field";
import { Choices } from "./use_items";

type Props = { field: ListField; path: string; renderFields: (prefix: string) => ReactNode };

/** Entries as rows, of which one at a time unfolds into its fields. */
export function ListInput({ field, path, renderFields }: Props) {
    const { t } = useTranslation("admin");
    const { colors } = useTheme();
    const choices = use(Choices);
    const { fields: slots, append, remove, move } = useFieldArray({ name: path });
    const values: FormValues[] = useWatch({ name: path }) ?? [];
    const ownId: unknown = useWatch({ name: "id" });
    const problems = get(useFormState({ name: path }).errors, path) as Problem | undefined;
    const words = useFieldTexts(field, problems);
    const [open, setOpen] = useState<number>();
    const [panel, setPanel] = useState<"pick" | "order">();
    const [first] = field.fields;

    const entries = slots.map(({ id: key }, place) => {
        const value = values[place] ?? {};
        const named =
            first.type === "reference" && choices[first.kind]?.find(({ id }) => id === value[first.name]);
        const name = named ? nameOf(named) : String(value[first.name] ?? "").trim();
        return { key, name: name || t(`entry.${field.entry}.new`), detail: entryDetail(field.entry, value) };
    });

    function add(chosen: FormValues = {}) {
        const id = field.identified ? phone.newId() : undefined;
        append(formValuesOf(field.fields, { id, ...chosen }), { shouldFocus: false });
        setOpen(slots.length);
    }

    async function drop(place: number, name: string) {
        const choice = { label: t("remove"), value: true, variant: "danger" } as const;
        if (field.identified && !(await ask({ title: t("removeAsk", { name }), choices: [choice] }))) return;
        setOpen(undefined);
        remove(place);
    }

    function reorder() {
        setOpen(undefined);
        setPanel("order");
    }

    function renderEntry({ key, name, detail }: (typeof entries)[number], place: number) {
        if (field.bare) {
            const cross = (
                <IconButton
                    icon="xmark"
                    color="muted"
                    label={t("removeNamed", { name })}
                    onPress={() => drop(place, name)}
                />
            );
            return <Row key={key} label={name} right={cross} />;
        }
        const faulty = Boolean(problems?.[place]);
        return (
            <Fragment key={key}>
                <Row
                    label={name}
                    detail={faulty ? t("needsAttention") : detail}
                    icon={faulty ? "triangle-exclamation" : undefined}
                    color={faulty ? "danger" : undefined}
                    right={
                        <Icon name={open === place ? "chevron-up" : "chevron-down"} size={12} color="muted" />
                    }
                    onPress={() => setOpen(open === place ? undefined : place)}
                />
                {open === place && (
                    <View style={[styles.unfolded, { borderColor: colors.tint }]}>
                        {renderFields(`${path}.${place}.`)}
                        <Button
                            variant="text"
                            icon="trash"
                            label={t("removeNamed", { name })}
                            onPress={() => drop(place, name)}
                        />
                    </View>
                )}
            </Fragment>
        );
    }

    const close = () => setPanel(undefined);
    return (
        <Labelled {...words}>
            <Rows>{entries.map(renderEntry)}</Rows>
            <ButtonRow>
                <Button
                    variant="outline"
                    label={t(`entry.${field.entry}.add`)}
                    onPress={() => (first.type === "reference" ? setPanel("pick") : add())}
                />
                {entries.length > 1 && (
                    <Button
                        variant="outline"
                        label={t("order.open")}
                        aria-label={t("order.openNamed", { name: words.label })}
                        onPress={reorder}
                    />
                )}
            </ButtonRow>
            {panel === "order" && <OrderPanel entries={entries} onMove={move} onClose={close} />}
            {panel === "pick" && first.type === "reference" && (
                <ItemPicker
                    field={first}
                    without={field.bare ? [ownId, ...values.map((value) => value[first.name])] : []}
                    onPick={(id) => add({ [first.name]: id })}
                    onClose={close}
                />
            )}
        </Labelled>
    );
}

const styles = StyleSheet.create({
    unfolded: { gap: spacing.md, marginBottom: spacing.sm, paddingLeft: spacing.md, borderLeftWidth: 3 },
});
