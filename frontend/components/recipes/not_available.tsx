import { EmptyState } from "@/components/general/empty_state";
import { Screen } from "@/components/general/screen";
import { NotLoaded } from "./not_loaded";
import type { Published } from "./published";

type Props = Published<unknown> & { title: string; message: string };

/** The screen of an item that is not among `items`, because they have not come or it is gone. */
export function NotAvailable({ items, error, ...gone }: Props) {
    return (
        <Screen back="/explore">
            {items ? <EmptyState icon="circle-question" {...gone} /> : <NotLoaded error={error} />}
        </Screen>
    );
}
