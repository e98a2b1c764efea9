import { create } from "zustand";
import type { Action } from "./button";

export type Toast = { message: string; tone?: "info" | "danger"; action?: Action };

export const useToast = create<{ current?: Toast }>(() => ({}));

/** Shows a passing message in place of the last one. */
export function toast(message: string, options?: Omit<Toast, "message">): void {
    useToast.setState({ current: { message, ...options } });
}
