import { fire, launch, screen, wait } from "../app";
import {
  filesUnder,
  heard,
  inside,
  lookAtPhotoIn,
  sounding,
  storedFiles,
  storedRecords,
  storePictures,
  tiles,
} from "../board";
import { phone } from "../fakes/phone";
import { button, choosePhoto, press, record, shootAndAccept, tap, type } from "../hands";
import { aPhoto, QUARTERS } from "../photos";

it("opens empty, with two ways to begin", async () => {
  await launch();
  expect(screen.getByText("No pictures yet")).toBeOnTheScreen();
  expect(button("Add first picture")).toBeEnabled();
  expect(button("Add category")).toBeEnabled();
  expect(screen.getAllByRole("tab")).toHaveLength(1);
  expect(storedRecords()).toEqual([]);
});

it("makes a tile from the camera and a recording, which speaks, also after a restart", async () => {
  await launch();
  await press("Add first picture");
  await shootAndAccept();
  await record("I want the dog", 3000);
  expect(screen.getByRole("timer")).toHaveTextContent("0:03");
  await type("Label", "dog");
  await press("Save");
  await press("Done");

  await tap("dog");
  expect(phone().heard).toMatchObject([{ says: "I want the dog", durationMs: 3000 }]);
  expect(inside(button("dog"), "highlight")).toHaveLength(1);
  expect(phone().haptics).toBe(1);
  await wait(3000);
  expect(inside(button("dog"), "highlight")).toHaveLength(0);
  expect(storedFiles("media")).toHaveLength(2);
  expect(storedFiles("originals")).toEqual([]);
  expect(filesUnder(phone().cache)).toEqual([]);

  await launch();
  await tap("dog");
  expect(sounding()).toEqual(["I want the dog"]);
  expect(await lookAtPhotoIn("dog")).toMatchObject({ format: "jpeg", corners: QUARTERS });
});

it("stores a library photo in its own shape, 1024 px long", async () => {
  await launch();
  await press("Add first picture");
  await choosePhoto(await aPhoto(2000, 1500));
  expect(screen.getByText("This picture will not speak yet")).toBeOnTheScreen();
  await press("Save");
  expect(await lookAtPhotoIn("picture")).toMatchObject({
    format: "jpeg",
    width: 1024,
    height: 768,
  });
});

it("does not save a picture without a photo", async () => {
  await launch();
  await press("Add first picture");
  await record("hello");
  await press("Save");
  expect(screen.getByRole("alert", { name: "Take or choose a photo first." })).toBeOnTheScreen();
  expect(storedRecords()).toEqual([]);
});

it("still shows and speaks after the documents folder has moved", async () => {
  await launch();
  await press("Add first picture");
  await shootAndAccept();
  await record("more");
  await press("Save");

  await launch({
    meanwhile() {
      const moved = (uri) => uri.replace("app-1", "app-2");
      phone().disk = new Map([...phone().disk].map(([uri, bytes]) => [moved(uri), bytes]));
      phone().documents = moved(phone().documents);
    },
  });
  await tap("picture");
  expect(heard()).toEqual(["more"]);
  expect((await lookAtPhotoIn("picture")).corners).toEqual(QUARTERS);
});

it("keeps the draft when the disk is full, and saves it once there is room", async () => {
  await launch();
  await press("Add first picture");
  await shootAndAccept();
  await record("juice please");
  phone().diskFull = true;
  await type("Label", "juice");
  await press("Save");
  expect(screen.getByRole("alert", { name: /out of space/ })).toBeOnTheScreen();
  expect(screen.getByLabelText("Label")).toHaveDisplayValue("juice");
  expect(storedRecords()).toEqual([]);

  phone().diskFull = false;
  await press("Save");
  await launch();
  await tap("juice");
  expect(heard()).toEqual(["juice please"]);
});

it("speaks for a screen reader's double tap", async () => {
  storePictures(["yes", "no"]);
  await launch();
  expect(tiles()).toEqual(["yes", "no"]);
  await fire(button("no"), "accessibilityAction", { nativeEvent: { actionName: "activate" } });
  expect(heard()).toEqual(["no"]);
});
