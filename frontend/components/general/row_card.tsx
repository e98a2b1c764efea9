import type { ReactNode } from "react";
import { Card } from "./card";
import { Rows } from "./row";
import { spacing } from "@/styles/theme";

/** A card of rows, which bring their own height. */
export function RowCard({ children }: { children: ReactNode }) {
    return (
        <Card style={{ paddingVertical: spacing.xs }}>
            <Rows>{children}</Rows>
        </Card>
    );
}
