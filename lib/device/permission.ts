import type { PermissionResponse } from "expo";

export type Permission = "granted" | "askable" | "denied";

export function permissionFrom({ granted, canAskAgain }: PermissionResponse): Permission {
  if (granted) return "granted";
  return canAskAgain ? "askable" : "denied";
}
