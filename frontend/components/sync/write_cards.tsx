import { useTranslation } from "react-i18next";
import { ask } from "@/util/ask";
import { Button } from "@/components/general/button";
import { Card } from "@/components/general/card";
import { Row, Rows } from "@/components/general/row";
import { showFailure } from "@/components/general/show_failure";
import { Text } from "@/components/general/text";
import { useAccount, useContent, useMember, useMemberState } from "@/state/hooks";
import type { QueuedWrite } from "@/state/queue";
import { discardedWith, waitingWithHeld } from "@/state/queue_needs";
import { spacing } from "@/styles/theme";
import { Answers } from "./answers";
import { describeMoment, describeWrite } from "./describe_write";
import type { HeldState } from "./unsent";

const MOST_LISTED = 50;
const ICONS = {
    question: "circle-question",
    refused: "triangle-exclamation",
    overtaken: "clock",
    parked: "lock",
} as const;

function useDescribe() {
    const known = { data: useMember((data) => data), content: useContent() };
    return (write: QueuedWrite) => describeWrite(write, known);
}

export function HeldWriteCard({ write, state }: { write: QueuedWrite; state: HeldState }) {
    const { t } = useTranslation("sync");
    const account = useAccount();
    const change = useDescribe()(write);

    async function discard() {
        const count = discardedWith(account.member.getState().queue, write).length;
        const agreed = await ask({
            title: t("discard.title"),
            message:
                count > 0 ? t("discard.withOthers", { change, count }) : t("discard.message", { change }),
            choices: [{ label: t("discard.action"), value: true, variant: "danger" }],
            cancel: t("discard.keep"),
        });
        if (agreed) await account.discard(write).catch(showFailure);
    }

    return (
        <Card title={t(`state.${state}`)} style={{ gap: spacing.sm }} testID={`held ${write.route}`}>
            <Row
                icon={ICONS[state]}
                iconColor={state === "refused" ? "danger" : "primary"}
                label={change}
                detail={describeMoment(write)}
            />
            <Text>{state === "parked" || state === "overtaken" ? t(state) : write.problem?.message}</Text>
            <Answers write={write} />
            {state === "overtaken" ? (
                <Button
                    variant="text"
                    label={t("answer.keepLater")}
                    onPress={() => account.discard(write).catch(showFailure)}
                />
            ) : (
                <Button variant="text" label={t("discard.action")} onPress={discard} />
            )}
        </Card>
    );
}

export function WaitingCard({ writes }: { writes: QueuedWrite[] }) {
    const { t } = useTranslation("sync");
    const describe = useDescribe();
    const withHeld = waitingWithHeld(useMemberState(({ queue }) => queue));
    return (
        <Card title={t("waitingTitle")}>
            <Rows>
                {writes.slice(0, MOST_LISTED).map((write) => (
                    <Row
                        key={write.id}
                        icon="clock"
                        iconColor="muted"
                        label={describe(write)}
                        detail={withHeld.has(write) ? t("waitsWithHeld") : describeMoment(write)}
                    />
                ))}
            </Rows>
            {writes.length > MOST_LISTED && (
                <Text variant="caption">{t("more", { count: writes.length - MOST_LISTED })}</Text>
            )}
        </Card>
    );
}
