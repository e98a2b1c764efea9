import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { Screen } from "@/components/general/screen";
import { aboutArticle } from "@/components/library/about_article";
import { ArticleBody } from "@/components/library/article_body";
import { ArticleVideo } from "@/components/library/article_video";
import { NotAvailable } from "@/components/recipes/not_available";
import { usePublished } from "@/components/recipes/published";

export default function ArticleScreen() {
    const { t } = useTranslation("library");
    const { id } = useLocalSearchParams<{ id: string }>();
    const published = usePublished("GET /articles");
    const article = published.items?.find((each) => each.id === id);
    if (!article) return <NotAvailable {...published} title={t("missing")} message={t("missingHelp")} />;
    return (
        <Screen title={article.title} subtitle={aboutArticle(article)} back="/explore">
            {article.videoUrl ? <ArticleVideo key={article.videoUrl} url={article.videoUrl} /> : null}
            {article.body ? <ArticleBody markdown={article.body} /> : null}
        </Screen>
    );
}
