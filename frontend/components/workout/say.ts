import * as Speech from "expo-speech";
import { i18n } from "@/locales/i18n";

export function say(words: string, onDone?: () => void): void {
    // In a session of its own, iOS lowers her music for the voice and does not stop it.
    Speech.speak(words, { language: i18n.language, useApplicationAudioSession: false, onDone });
}
