import type { ReactElement } from "react";
import { Platform } from "react-native";

import { Notice } from "@/components/ui/Notice";
import { useSync } from "@/stores/syncState";

const BACKUP_OFF =
  Platform.OS === "web"
    ? "Backup is off: pictures are kept only in this browser"
    : "Backup is off: sign in to your device's cloud account";
const ACCOUNT_CHANGED = "Backup is paused: the iCloud account has changed. See Settings";

export function BackupBanner({ compact = true }: { compact?: boolean }): ReactElement | null {
  const isOff = useSync((sync) => sync.status === "unavailable");
  const hasNewAccount = useSync((sync) => sync.newAccount !== null);
  if (!isOff) return null;
  return <Notice compact={compact} text={hasNewAccount ? ACCOUNT_CHANGED : BACKUP_OFF} />;
}
