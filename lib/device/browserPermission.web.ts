import type { Permission } from "./permission";

/** Never prompts. */
export async function browserPermission(name: "camera" | "microphone"): Promise<Permission> {
  const { state } = await navigator.permissions.query({ name });
  return state === "prompt" ? "askable" : state;
}
