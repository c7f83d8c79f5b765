import { launch, screen, wait } from "../app";
import { heard, storedFiles, storePictures, tiles } from "../board";
import { phone } from "../fakes/phone";
import { press, record, tap, unlock } from "../hands";

it("loads the rest around a damaged record, tells only the caregiver, and deletes nothing", async () => {
  storePictures(["yes", "no"]);
  const [damaged] = storedFiles("records");
  phone().disk.set(damaged, phone().disk.get(damaged).slice(0, 40));
  await launch();
  await wait(5000);
  expect(tiles()).toEqual(["no"]);
  expect(screen.queryByRole("alert")).toBeNull();

  await unlock();
  expect(screen.getByRole("alert", { name: /is damaged/ })).toBeOnTheScreen();
  expect(phone().disk.get(damaged)).toHaveLength(40);
  expect(storedFiles("media")).toHaveLength(4);
});

it("marks a missing photo, and still speaks", async () => {
  const [item] = storePictures(["yes"]);
  phone().disk.delete(phone().documents + item.photoPath);
  await launch();
  expect(screen.getByText("Photo missing")).toBeOnTheScreen();
  await tap("yes");
  expect(heard()).toEqual(["yes"]);
});

it("does not stay highlighted for a missing recording, which can be made again", async () => {
  const [item] = storePictures(["yes"]);
  phone().disk.delete(phone().documents + item.audioPath);
  await launch();
  await tap("yes");
  expect(screen.queryByTestId("highlight")).toBeNull();

  await unlock();
  await tap("yes");
  await press("Play recording");
  expect(screen.getByRole("alert", { name: /missing or damaged/ })).toBeOnTheScreen();
  await record("yes again");
  await press("Save");
  await press("Done");
  await tap("yes");
  expect(heard()).toEqual(["yes again"]);
});
