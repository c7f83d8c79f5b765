import { decodeRecord, mediaOf } from "@/lib/model/records";
import { edited, tombstone } from "@/lib/model/stamps";
import { placeFile } from "@/test/fakes/fileSystem";
import { phone, switchPhone } from "@/test/fakes/phone";
import { anItem, sha256 } from "@/test/records";

import { files } from "./files";
import { Library } from "./library";

async function open(held = []) {
  const library = new Library(files, { heldMedia: () => held, onChange() {} });
  await library.load();
  return library;
}

const save = (library, item, photo, voice) =>
  library.change(async (turn) => {
    const add = (text, extension) =>
      turn.addMedia(placeFile(`${phone().cache}Scratch/new`, Buffer.from(text)), extension);
    const media = { photoPath: await add(photo, "jpg"), audioPath: await add(voice, "m4a") };
    await turn.put(edited(item, { ...media, label: photo }, Date.now()));
  });

const remove = (library, id) =>
  library.change((turn) => turn.put(tombstone(library.records.get(id), Date.now())));
const labels = (library) =>
  [...library.records.values()].filter((item) => !item.deleted).map((item) => item.label);

describe.each([
  ["a save", (library) => save(library, anItem(), "new", "hi"), ["old", "new"]],
  ["a replace", (library, item) => save(library, item, "new", "hi"), ["new"]],
  ["a delete", (library, item) => remove(library, item.id), []],
])("stopped at each step of %s", (_, change, after) => {
  it("opens the old state or the new one, whole, and tidies the rest", async () => {
    const outcomes = new Set();
    for (let steps = 0; steps < 12; steps++) {
      switchPhone();
      const item = anItem();
      const library = await open();
      await save(library, item, "old", "hello");
      phone().stepsLeft = steps;
      await change(library, item).catch(() => {});
      phone().stepsLeft = Infinity;

      const reopened = await open();
      await reopened.tidy();
      outcomes.add(labels(reopened).join());
      expect(reopened.faults).toEqual([]);
      const needed = [...reopened.records.values()].flatMap(mediaOf);
      expect((await files.list("media")).sort()).toEqual(needed.sort());
      expect(await files.list("records")).toHaveLength(reopened.records.size);
    }
    expect([...outcomes]).toEqual(["old", after.join()]);
  });
});

it("keeps a shared file while either item or the draft needs it", async () => {
  const [first, second] = [anItem(), anItem()];
  const heldVoice = `media/${sha256("two")}.m4a`;
  const library = await open([heldVoice]);
  await save(library, first, "same", "one");
  await save(library, second, "same", "two");
  await remove(library, first.id);
  expect(await files.list("media")).toEqual([`media/${sha256("same")}.jpg`, heldVoice]);
  await remove(library, second.id);
  expect(await files.list("media")).toEqual([heldVoice]);
});

it.each([
  ["damaged", (text) => text.slice(0, 40)],
  ["damaged", () => ""],
  ["damaged", (text) => text.replace("media/", "../")],
  ["newer", (text) => text.replace('"format":1', '"format":2')],
])("leaves a %s record and its media untouched, and loads the rest", async (fault, spoil) => {
  const first = await open();
  await save(first, anItem(), "spoiled", "one");
  await save(first, anItem(), "fine", "two");
  const [[path, text]] = await files.readFolder("records");
  placeFile(phone().documents + path, Buffer.from(spoil(text)));

  const library = await open();
  await library.tidy();
  expect(library.faults).toEqual([fault]);
  expect(labels(library)).toEqual(["fine"]);
  expect((await files.readFolder("records")).get(path)).toBe(spoil(text));
  expect(await files.list("media")).toHaveLength(4);
});

it("refuses to store a record that it could not read back", async () => {
  const library = await open();
  await expect(library.change((turn) => turn.put(anItem({ order: 0.5 })))).rejects.toThrow();
  expect(await files.list("records")).toEqual([]);
  expect(decodeRecord("null")).toBe("damaged");
});
