import { use } from "react";
import { useTranslation } from "react-i18next";
import type { ReferenceField } from "./field";
import { ItemList } from "./item_list";
import { Panel } from "./panel";
import { Choices } from "./use_items";

type Props = {
    field: ReferenceField;
    without?: unknown[];
    onPick: (id: string) => void;
    onClose: () => void;
};

export function ItemPicker({ field, without = [], onPick, onClose }: Props) {
    const { t } = useTranslation("admin");
    const items = (use(Choices)[field.kind] ?? []).filter(({ id }) => !without.includes(id));
    return (
        <Panel title={t(`field.${field.name}`)} onClose={onClose}>
            <ItemList
                items={items}
                onPress={({ id }) => {
                    onPick(id);
                    onClose();
                }}
            />
        </Panel>
    );
}
