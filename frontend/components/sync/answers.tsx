import { WRITE_RULES } from "@fitness/core/apply_write";
import { lostByOverwriting } from "@fitness/core/body/overwriting";
import type { Input } from "@fitness/core/contract/endpoints";
import { nickname } from "@fitness/core/contract/user";
import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { describeLoss } from "@/components/body/describe_figures";
import { Button, ButtonRow } from "@/components/general/button";
import { FormTextField } from "@/components/general/form_text_field";
import { showFailure } from "@/components/general/show_failure";
import { Text } from "@/components/general/text";
import { useAccount, useTable, useUser } from "@/state/hooks";
import type { QueuedWrite } from "@/state/queue";
import { textField } from "@/util/typed_fields";

type AnswerProps = { write: QueuedWrite; answer: (fields?: object) => void };

/** The ways to get a held write on its way again. */
export function Answers({ write }: { write: QueuedWrite }) {
    const { t } = useTranslation(["sync", "common"]);
    const account = useAccount();
    const answer = (fields?: object) => void account.resend(write, fields).catch(showFailure);

    if (write.state === "parked")
        return <Button variant="outline" label={t("plans")} onPress={() => router.push("/paywall")} />;
    if (write.state === "overtaken") {
        // What it created is there, so sending it again would change nothing.
        if (WRITE_RULES[write.route].isRepeat) return null;
        return <Button variant="outline" label={t("answer.makeAgain")} onPress={() => answer()} />;
    }
    switch (write.problem?.code) {
        case "already_scheduled":
            return (
                <ButtonRow>
                    <Button label={t("answer.replace")} onPress={() => answer({ replace: true })} />
                    <Button
                        variant="outline"
                        label={t("answer.keepBoth")}
                        onPress={() => answer({ replace: false })}
                    />
                </ButtonRow>
            );
        case "date_taken":
            return <Overwrite write={write} answer={answer} />;
        case "nickname_taken":
            return <OtherNickname write={write} answer={answer} />;
        default:
            return <Button variant="outline" label={t("common:retry")} onPress={() => answer()} />;
    }
}

function Overwrite({ write, answer }: AnswerProps) {
    const { t } = useTranslation("sync");
    const { unitSystem } = useUser();
    const entry = write.input as Input<"PUT /body-entries/:date">;
    const other = useTable("bodyEntries")[entry.date];
    const lost = lostByOverwriting(other, entry);
    return (
        <>
            {lost && (
                <Text color="muted">{t("answer.otherEntry", { lost: describeLoss(lost, unitSystem) })}</Text>
            )}
            <Button
                label={t("answer.overwrite")}
                onPress={() => answer({ overwrite: true, replaces: other })}
            />
        </>
    );
}

function OtherNickname({ write, answer }: AnswerProps) {
    const { t } = useTranslation("sync");
    const present = useUser().nickname;
    const { control, handleSubmit } = useForm({
        resolver: zodResolver(z.object({ nickname: textField(nickname, t("answer.nickname")) })),
        defaultValues: { nickname: (write.input as Input<"PATCH /me">).nickname ?? "" },
    });
    const submit = handleSubmit((fields) => answer(fields));
    return (
        <>
            <FormTextField
                control={control}
                name="nickname"
                label={t("answer.nickname")}
                onSubmitEditing={submit}
            />
            <Button label={t("answer.useNickname")} onPress={submit} />
            {/* Unlike discarding, this still saves the settings that went with the nickname. */}
            <Button
                variant="outline"
                label={t("answer.keepNickname", { nickname: present })}
                onPress={() => answer({ nickname: present })}
            />
        </>
    );
}
