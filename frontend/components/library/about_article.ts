import type { Article } from "@fitness/core/contract/content";
import { i18n } from "@/locales/i18n";

const WORDS_A_MINUTE = 200;

/** Such as "Recovery · 3 min read". */
export function aboutArticle({ topic, body, videoUrl }: Article): string {
    const minutes = Math.ceil(body.split(/\s+/).length / WORDS_A_MINUTE);
    return i18n.t(videoUrl ? "library:video" : "library:article", {
        topic: i18n.t(`library:topic.${topic}`),
        minutes,
    });
}
