import { SIGN_IN_CODE_MINUTES } from "@fitness/core/limits";
import AsyncStorage from "@react-native-async-storage/async-storage";

// The system may close the app while she is in her mail, so the address is kept for as long as its code works.
const KEY = "sent_code";

export function rememberSentCode(email: string): void {
    const untilMs = Date.now() + SIGN_IN_CODE_MINUTES * 60_000;
    AsyncStorage.setItem(KEY, JSON.stringify({ email, untilMs })).catch(console.warn);
}

export function forgetSentCode(): void {
    AsyncStorage.removeItem(KEY).catch(console.warn);
}

export async function addressAwaitingCode(): Promise<string | undefined> {
    const sent: { email: string; untilMs: number } | null = await AsyncStorage.getItem(KEY)
        .then((stored) => JSON.parse(stored ?? "null"))
        .catch(() => null);
    if (sent && sent.untilMs <= Date.now()) forgetSentCode();
    else return sent?.email;
}
