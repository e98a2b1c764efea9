import { useTranslation } from "react-i18next";
import { Banner } from "@/components/general/banner";
import { EmptyState } from "@/components/general/empty_state";
import { Screen } from "@/components/general/screen";
import { ConnectionBanner } from "@/components/sync/sync_banner";
import { HELD_STATES, heldIn, waitingIn } from "@/components/sync/unsent";
import { useUnreadableCount } from "@/components/sync/use_unreadable_count";
import { HeldWriteCard, WaitingCard } from "@/components/sync/write_cards";
import { useMemberState } from "@/state/hooks";

export default function Sync() {
    const { t } = useTranslation("sync");
    const queue = useMemberState((state) => state.queue);
    const [held, waiting] = [heldIn(queue), waitingIn(queue)];
    const unreadable = useUnreadableCount();
    return (
        <Screen back="/profile" title={t("title")} subtitle={t("subtitle")} banner={<ConnectionBanner />}>
            {unreadable > 0 && <Banner tone="danger" message={t("unreadable", { count: unreadable })} />}
            {HELD_STATES.flatMap((state) =>
                held
                    .filter((write) => write.state === state)
                    .map((write) => <HeldWriteCard key={write.id} write={write} state={state} />),
            )}
            {waiting.length > 0 && <WaitingCard writes={waiting} />}
            {held.length + waiting.length + unreadable === 0 && (
                <EmptyState icon="check" title={t("done.title")} message={t("done.message")} />
            )}
        </Screen>
    );
}
