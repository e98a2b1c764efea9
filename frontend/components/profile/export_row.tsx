import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { UnreachableError } from "@/api/errors";
import { ask } from "@/util/ask";
import { Row } from "@/components/general/row";
import { showFailure } from "@/components/general/show_failure";
import { i18n } from "@/locales/i18n";
import { privateFiles } from "@/services/private_files";
import type { Account } from "@/state/account";
import { download } from "@/state/downloads";
import { useAccount } from "@/state/hooks";
import { useTheme } from "@/styles/theme";

const FILES = {
    data: { path: "/me/export", name: "womens-fitness-data.json", type: "json", icon: "file-export" },
    sets: { path: "/me/export/sets", name: "womens-fitness-sets.csv", type: "csv", icon: "file-csv" },
} as const;

type ExportFile = keyof typeof FILES;

/** The file comes from the server, so all that the phone holds is sent first. */
async function exportData(account: Account, file: ExportFile): Promise<void> {
    const uploads = account.photoUploads;
    await uploads.send();
    // An app that is too old to sync can still fetch her data.
    if (!(await account.sync()) && !account.network.getState().updateRequired) throw new UnreachableError();
    const count = account.member.getState().queue.length + uploads.store.getState().pending.length;
    const goOn =
        count === 0 ||
        (await ask({
            title: i18n.t("profile:export.unsentTitle"),
            message: i18n.t("profile:export.unsent", { count }),
            choices: [{ label: i18n.t("profile:export.anyway"), value: true }],
        }));
    const { path, name, type } = FILES[file];
    // The file stays until she signs out, as Android reads it after the share sheet has closed.
    if (goOn) await privateFiles.share(await download(account.userId, path, name), name, type);
}

export function ExportRow({ file }: { file: ExportFile }) {
    const { t } = useTranslation("profile");
    const { colors } = useTheme();
    const account = useAccount();
    const [busy, setBusy] = useState(false);

    async function start() {
        if (busy) return;
        setBusy(true);
        await exportData(account, file).catch(showFailure);
        setBusy(false);
    }

    return (
        <Row
            icon={FILES[file].icon}
            iconColor="primary"
            label={t(`export.${file}.label`)}
            detail={t(busy ? "export.busy" : `export.${file}.detail`)}
            right={busy ? <ActivityIndicator aria-hidden color={colors.primary} /> : undefined}
            onPress={start}
        />
    );
}
