import type { Input } from "@fitness/core/contract/endpoints";
import type { MemberData } from "@fitness/core/sync/tables";
import type { WriteRoute } from "@fitness/core/sync/write_rule";
import type { Action } from "@/components/general/button";
import { showFailure } from "@/components/general/show_failure";
import { toast } from "@/components/general/toast";
import { i18n } from "@/locales/i18n";
import { currentAccount } from "@/state/current_account";

interface Outcome {
    message: string;
    /** Whether the message is so. A write can be accepted and still give way to a later change. */
    holds?: (tables: MemberData["tables"]) => boolean;
    action?: Action;
}

/** Makes a change to her calendar and tells her how it went. Resolves to whether it was made. */
export async function change<R extends WriteRoute>(
    route: R,
    input: Input<R>,
    { message, holds = () => true, action }: Outcome,
): Promise<boolean> {
    const account = currentAccount();
    try {
        await account.write(route, input);
    } catch (error) {
        showFailure(error);
        return false;
    }
    const { data } = account.member.getState();
    const held = data ? holds(data.tables) : false;
    if (held) toast(message, { action });
    else toast(i18n.t("calendar:overtaken"));
    return held;
}

export function undoing(undo: () => Promise<boolean>): Action {
    return { label: i18n.t("undo"), onPress: () => void undo() };
}
