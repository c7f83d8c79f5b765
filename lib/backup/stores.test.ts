import { Directory, Paths } from "expo-file-system";

import { files, storedUri, writeScratch } from "@/lib/storage/files";
import { newDevice } from "@/test/backup/device";
import { fakeICloud } from "@/test/backup/icloudModule";
import { memoryStore, newCloud } from "@/test/backup/memoryStore";
import { phone } from "@/test/fakes/phone";
import { sha256 } from "@/test/records";

import { folderStore } from "./folderStore";
import { icloudStore } from "./icloudStore";

const disk = {
  read: (path) => phone().disk.get(storedUri(path)),
  scratch: (bytes) => writeScratch(bytes, "tmp"),
};
const deviceOn = (store) => newDevice(null, { store, files: { ...files, ...disk } });

async function reinstall(store) {
  for (const folder of ["records", "media"]) new Directory(Paths.document, folder).delete();
  const device = await deviceOn(store);
  expect(await device.sync()).toBe("idle");
  files.discardLeftovers();
  expect(await device.lostMedia()).toEqual([]);
  return device;
}

describe.each([
  ["in-memory", () => memoryStore(newCloud(), disk)],
  ["Android", folderStore],
  ["iCloud", () => icloudStore(fakeICloud())],
])("the %s store", (_, create) => {
  let store;
  beforeEach(async () => {
    store = create();
    await store.availability(null);
  });

  it("lists and returns a record, never rewrites it, and removes it once", async () => {
    const path = "records/a.json";
    await store.putRecord(path, "🐶 dog");
    await store.putRecord(path, "cat");
    expect(await store.list()).toEqual([{ path, size: 8, uploaded: true }]);
    expect(await store.getRecord(path)).toBe("🐶 dog");
    await store.remove(path);
    await store.remove(path);
    expect(await store.list()).toEqual([]);
    await expect(store.getRecord(path)).rejects.toThrow();
  });

  it("copies media both ways and rejects a missing file", async () => {
    const path = "media/a.jpg";
    await expect(store.putFile(path)).rejects.toThrow();
    await expect(store.getFile(path)).rejects.toThrow();
    await files.writeText(path, "photo");
    await store.putFile(path);
    expect(await files.exists(path)).toBe(true);
    await files.remove(path);
    files.discard(await store.getFile(path));
    expect(await files.digest(await store.getFile(path))).toBe(sha256("photo"));
  });

  it("restores a board that needs neither caches nor the store afterwards", async () => {
    const device = await deviceOn(store);
    await device.add("dog");
    await device.sync();
    expect((await reinstall(store)).labels()).toEqual(["dog"]);
  });
});

it("reports a full iCloud, and is unavailable without the module, container or account", async () => {
  const native = fakeICloud();
  native.upload = { uploaded: false, errorCode: 4354, errorText: "Quota exceeded" };
  const device = await deviceOn(icloudStore(native));
  const { id } = await device.add("dog");
  expect(await device.sync()).toBe("error");
  expect(device.shown.lastError).toMatch(/iCloud storage is full/);
  expect(device.shown.pendingIds).toContain(id);
  for (const off of [
    null,
    { ...native, hasContainer: async () => false },
    { account: async () => null },
  ]) {
    expect(await (await deviceOn(icloudStore(off))).sync()).toBe("unavailable");
  }
});

it("keeps 400 pictures under Android's cap, counts those left out and restores the rest", async () => {
  const store = folderStore();
  const device = await deviceOn(store);
  const items = [];
  for (let order = 0; order < 400; order++) {
    const [photo, voice] = [`${order}`.padEnd(130_000), `${order}`.padEnd(24_000)];
    items.push(await device.add(`picture ${order}`, { order, photo, voice }));
  }
  expect(await device.sync()).toBe("error");
  const leftOut = Number(/^(\d+) pictures are left out/.exec(device.shown.lastError)[1]);

  const swapped = await device.rerecord(items[1].id, "again".padEnd(24_000));
  await device.rerecord(items[2].id, "too long".padEnd(2_000_000));
  await device.remove(items[0].id);
  await device.sync();
  // The deleted picture made room for one, and the oversized change counts as one.
  expect(device.shown.lastError).toMatch(`${leftOut} pictures are left out`);
  expect(new Directory(Paths.document, "backup").size).toBeLessThan(24_000_000);

  const copies = ["putFile", "getFile", "getRecord"].map((name) => jest.spyOn(store, name));
  await device.sync();
  for (const copy of copies) expect(copy).not.toHaveBeenCalled();

  const restored = await reinstall(folderStore());
  const fitting = items.slice(1, 401 - leftOut).map((item) => item.label);
  expect(restored.labels()).toEqual(fitting.sort());
  expect([restored.record(items[1].id), restored.record(items[2].id)]).toEqual([swapped, items[2]]);
});
