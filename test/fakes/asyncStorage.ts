import { phone, step } from "./phone";

export default {
  async getItem(key) {
    if (phone().preferencesLocked) throw new Error("database is locked (code 5 SQLITE_BUSY)");
    return phone().preferences.get(key) ?? null;
  },
  async setItem(key, value) {
    if (phone().diskFull) throw new Error("database or disk is full (code 13 SQLITE_FULL)");
    step();
    phone().preferences.set(key, value);
  },
};
