import { create } from "zustand";
import type { Action } from "./button";

export type Toast = { message: string; tone?: "info" | "danger"; action?: Action };

/** `floor` is how far above the window's foot a toast rests. Without one it shows at the top. */
export const useToast = create<{ current?: Toast; floor?: { height: number } }>(() => ({}));

/** Shows a passing message in place of the last one. */
export function toast(message: string, options?: Omit<Toast, "message">): void {
    useToast.setState({ current: { message, ...options } });
}

export function clearToast(): void {
    useToast.setState({ current: undefined });
}
