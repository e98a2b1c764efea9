import { create } from "zustand";
import type { ButtonVariant } from "@/styles/button_variant";

export type Question<Answer> = {
    title: string;
    message?: string;
    /** The first is the primary button and the rest are outlined, unless they say otherwise. */
    choices: readonly { label: string; value: Answer; variant?: ButtonVariant }[];
    /** The label of the way out, "Cancel" by default. `false` leaves the button off. */
    cancel?: string | false;
};

export type OpenQuestion = Question<unknown> & { settle: (choice?: number) => void };

export const useQuestions = create<{ waiting: OpenQuestion[] }>(() => ({ waiting: [] }));

/** Resolves to the chosen value, or to `undefined` when she backs out. Questions wait their turn. */
export function ask<const Answer>(question: Question<Answer>): Promise<Answer | undefined> {
    return new Promise((resolve) => {
        const open: OpenQuestion = {
            ...question,
            settle(choice) {
                useQuestions.setState(({ waiting }) => ({
                    waiting: waiting.filter((each) => each !== open),
                }));
                resolve(choice === undefined ? undefined : question.choices[choice]?.value);
            },
        };
        useQuestions.setState(({ waiting }) => ({ waiting: [...waiting, open] }));
    });
}
