const { mkdirSync, writeFileSync } = require("node:fs");
const path = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const ACTIVITY = "HealthPolicyActivity";
const RATIONALE = "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE";
const USAGE_ALIAS = "ViewPermissionUsageActivity";

const nameOf = (element) => element.$["android:name"];
const isRationale = (filter) => filter.action?.some((action) => nameOf(action) === RATIONALE);

const sourceOf = (packageName, url) => `package ${packageName}

import android.app.Activity
import android.content.Intent
import android.net.Uri
import android.os.Bundle

class ${ACTIVITY} : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    startActivity(Intent(Intent.ACTION_VIEW, Uri.parse(${JSON.stringify(url).replaceAll("$", "\\$")})))
    finish()
  }
}
`;

function pointLinksAtPolicy(manifest) {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const main = AndroidConfig.Manifest.getMainActivityOrThrow(manifest);
    main["intent-filter"] = main["intent-filter"].filter((filter) => !isRationale(filter));
    application.activity = [
        ...application.activity.filter((activity) => nameOf(activity) !== `.${ACTIVITY}`),
        {
            $: {
                "android:name": `.${ACTIVITY}`,
                "android:exported": "true",
                "android:theme": "@android:style/Theme.Translucent.NoTitleBar",
            },
            "intent-filter": [{ action: [{ $: { "android:name": RATIONALE } }] }],
        },
    ];
    const alias = application["activity-alias"].find((each) => nameOf(each) === USAGE_ALIAS);
    alias.$["android:targetActivity"] = `.${ACTIVITY}`;
}

/**
 * Health Connect's own plugin sends the privacy link of the permission dialog to the main activity, where
 * JavaScript cannot tell it from a launch. This sends it to the policy at `url`, as Google Play requires.
 * List it before that plugin: the last one listed changes the manifest first.
 */
module.exports = function withHealthPolicy(config, { url }) {
    const withLinks = withAndroidManifest(config, (mod) => {
        pointLinksAtPolicy(mod.modResults);
        return mod;
    });
    return withDangerousMod(withLinks, [
        "android",
        (mod) => {
            const packageName = mod.android.package;
            const root = path.join(mod.modRequest.platformProjectRoot, "app/src/main/java");
            const folder = path.join(root, ...packageName.split("."));
            mkdirSync(folder, { recursive: true });
            writeFileSync(path.join(folder, `${ACTIVITY}.kt`), sourceOf(packageName, url));
            return mod;
        },
    ]);
};
