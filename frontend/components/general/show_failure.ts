import { messageOf } from "@/util/failure";
import { toast } from "./toast";

export function showFailure(error: unknown): void {
    toast(messageOf(error), { tone: "danger" });
}
