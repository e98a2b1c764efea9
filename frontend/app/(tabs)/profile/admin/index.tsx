import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { SECTION_NAMES, SECTIONS } from "@/components/admin/sections";
import { Row } from "@/components/general/row";
import { RowCard } from "@/components/general/row_card";
import { Screen } from "@/components/general/screen";

export default function Admin() {
    const { t } = useTranslation("admin");
    return (
        <Screen title={t("title")} subtitle={t("subtitle")} back="/profile">
            <RowCard>
                {SECTION_NAMES.map((name) => (
                    <Row
                        key={name}
                        icon={SECTIONS[name].icon}
                        iconColor="primary"
                        label={t(`section.${name}.title`)}
                        onPress={() => router.push(`/profile/admin/${name}`)}
                    />
                ))}
            </RowCard>
        </Screen>
    );
}
