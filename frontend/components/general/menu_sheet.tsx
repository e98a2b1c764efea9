import { useRef, type ComponentProps } from "react";
import type { Action } from "./button";
import { Row, Rows } from "./row";
import { Sheet } from "./sheet";
import { Text } from "./text";

export type MenuItem = Action & Pick<ComponentProps<typeof Row>, "detail" | "icon" | "color">;

type Props = {
    open: boolean;
    onClose: () => void;
    title: string;
    message?: string;
    items: readonly MenuItem[];
};

/** A choice runs once the sheet has gone, so that what it opens does not appear over the menu. */
export function MenuSheet({ items, message, ...sheet }: Props) {
    const chosen = useRef<MenuItem>(undefined);

    function runChoice() {
        chosen.current?.onPress();
        chosen.current = undefined;
    }

    return (
        <Sheet {...sheet} onGone={runChoice}>
            {message ? <Text color="muted">{message}</Text> : null}
            <Rows>
                {items.map((item) => (
                    <Row
                        key={item.label}
                        {...item}
                        iconColor={item.color ?? "primary"}
                        onPress={() => {
                            chosen.current = item;
                            sheet.onClose();
                        }}
                    />
                ))}
            </Rows>
        </Sheet>
    );
}
