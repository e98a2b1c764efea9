import type { Edit, Edited } from "@fitness/core/contract/admin";
import { daysNeverReached, daysOnSaving, publishProblems } from "@fitness/core/content/editing/playable";
import { use } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/general/banner";
import { Card } from "@/components/general/card";
import { Row, Rows } from "@/components/general/row";
import { Segments } from "@/components/general/segments";
import { Fields } from "./fields";
import { formSchema } from "./form_values";
import { PROGRAM_DAYS, PROGRAM_DETAILS, PUBLISHED, SECTIONS } from "./sections";
import { Choices } from "./use_items";

export const PROGRAM_STEPS = ["details", "days", "review"] as const;
export type ProgramStep = (typeof PROGRAM_STEPS)[number];

type Props = { step: ProgramStep; onStep: (step: ProgramStep) => void; everPublished: boolean };

export function ProgramSteps({ step, onStep, everPublished }: Props) {
    const { t } = useTranslation("admin");
    const options = PROGRAM_STEPS.map((value) => ({ value, label: t(`step.${value}`) }));
    return (
        <>
            <Segments label={t("step.label")} options={options} value={step} onChange={onStep} />
            {step === "details" && <Fields layout={PROGRAM_DETAILS} />}
            {step === "days" && <Fields layout={[PROGRAM_DAYS]} />}
            {step === "review" && <Fields layout={[PUBLISHED]} />}
            {step === "review" && <Review everPublished={everPublished} />}
        </>
    );
}

const titlesOf = (days: { title: string }[]) => days.map((day) => day.title).join(", ");

function Review({ everPublished }: Pick<Props, "everPublished">) {
    const { t } = useTranslation("admin");
    const exercises = (use(Choices).exercises ?? []) as Edited<"exercises">[];
    const program = formSchema(SECTIONS.programs).safeParse(useWatch()).data as Edit<"programs"> | undefined;
    if (!program) return <Banner message={t("review.unfinished")} />;

    const { title, type, level, weeks, sessionsPerWeek, workouts = [] } = program;
    const saved = daysOnSaving(workouts, { everPublished, published: true });
    const days = saved.filter((day) => day.published);
    const hidden = saved.filter((day) => !day.published);
    const unreached = daysNeverReached(days, program);
    const problems = publishProblems(days, Object.fromEntries(exercises.map((each) => [each.id, each])));
    return (
        <>
            {problems.length > 0 && (
                <Banner tone="danger" message={[t("review.blocked"), ...problems].join("\n")} />
            )}
            {unreached.length > 0 && (
                <Banner tone="danger" message={t("review.unreached", { titles: titlesOf(unreached) })} />
            )}
            {problems.length === 0 && unreached.length === 0 && (
                <Banner
                    icon="circle-check"
                    message={t(everPublished ? "review.readyAgain" : "review.ready")}
                />
            )}
            {hidden.length > 0 && (
                <Banner icon="eye-slash" message={t("review.hidden", { titles: titlesOf(hidden) })} />
            )}
            <Card title={title}>
                <Rows>
                    <Row label={t(`option.${type}`)} value={t(`option.${level}`)} />
                    <Row
                        label={t("review.weeks", { count: weeks, sessionsPerWeek })}
                        value={t("review.sessions", { count: weeks * sessionsPerWeek })}
                    />
                    {days.map((day, place) => (
                        <Row
                            key={day.id}
                            label={`${place + 1}. ${day.title}`}
                            value={t("detail.exercises", { count: day.items.length })}
                        />
                    ))}
                </Rows>
            </Card>
        </>
    );
}
