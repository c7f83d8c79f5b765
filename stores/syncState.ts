import { create } from "zustand";

import type { SyncState } from "@/lib/backup/state";

export const useSync = create<SyncState>(() => ({
  status: "syncing",
  lastSyncAt: null,
  lastError: null,
  pendingIds: [],
  newAccount: null,
}));
