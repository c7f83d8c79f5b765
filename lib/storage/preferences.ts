import AsyncStorage from "@react-native-async-storage/async-storage";
import type * as z from "zod/mini";

/** A small value kept on this device. Null if absent or damaged, undefined if storage failed. */
export function readPreference<T>(
  key: string,
  schema: z.ZodMiniType<T>,
): Promise<T | null | undefined> {
  const parse = async (text: string | null): Promise<T> => schema.parse(JSON.parse(text ?? ""));
  return AsyncStorage.getItem(key).then(
    (text) => parse(text).catch(() => null),
    () => undefined,
  );
}

export function writePreference(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}
