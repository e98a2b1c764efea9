import { useContent } from "@/state/hooks";

export function useCover(programId: string | undefined): string | null {
    return useContent().programs.get(programId ?? "")?.coverUrl ?? null;
}
