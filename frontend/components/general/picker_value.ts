import type { ReactNode } from "react";

export const VALUE_FORMAT = { date: "YYYY-MM-DD", time: "HH:mm" } as const;

export type PickerRowProps = {
    mode: keyof typeof VALUE_FORMAT;
    label: string;
    value: string;
    shown: string;
    icon: ReactNode;
    onChange: (value: string) => void;
    min?: string;
    max?: string;
};
