/// <reference types="node" />
import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from "expo/config-plugins";

// Naming any folder excludes all else, such as the database with the queue and the backup's state.
const include = (folders: string[]): string =>
  folders.map((folder) => `<include domain="file" path="${folder}" />`).join("");

const CLOUD = include(["backup"]);
const TRANSFER = include(["backup", "records", "media"]);

const RULES = {
  // Android 11 and earlier have one list for both cloud backup and transfer.
  backup_rules: `<full-backup-content>${CLOUD}</full-backup-content>`,
  data_extraction_rules: `<data-extraction-rules>
  <cloud-backup>${CLOUD}</cloud-backup>
  <device-transfer>${TRANSFER}</device-transfer>
</data-extraction-rules>`,
};

/** Limits Auto Backup to the capped folder, since above 25 MB Android uploads nothing. */
const withAutoBackup: ConfigPlugin = (config) => {
  const withRuleFiles = withDangerousMod(config, [
    "android",
    async (project) => {
      const folder = join(project.modRequest.platformProjectRoot, "app/src/main/res/xml");
      await mkdir(folder, { recursive: true });
      for (const [name, rules] of Object.entries(RULES)) {
        await writeFile(
          join(folder, `${name}.xml`),
          `<?xml version="1.0" encoding="utf-8"?>\n${rules}\n`,
        );
      }
      return project;
    },
  ]);

  return withAndroidManifest(withRuleFiles, (android) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(android.modResults).$, {
      "android:fullBackupContent": "@xml/backup_rules",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    });
    return android;
  });
};

export default withAutoBackup;
