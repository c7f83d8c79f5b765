import AsyncStorage from "@react-native-async-storage/async-storage";
import type * as z from "zod/mini";

/** A small value kept on this device, or null if it is absent or damaged. */
export async function readPreference<T>(key: string, schema: z.ZodMiniType<T>): Promise<T | null> {
  try {
    return schema.parse(JSON.parse((await AsyncStorage.getItem(key)) ?? ""));
  } catch {
    return null;
  }
}

export function writePreference(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}
