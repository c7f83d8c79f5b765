import { launch, screen, wait } from "../app";
import { heard, numbered, storePictures, tiles } from "../board";
import { fingerOn, press, tap, unlock } from "../hands";

const queued = () => screen.queryAllByTestId("queue-entry");

beforeEach(async () => {
  storePictures(numbered(4));
  await launch();
});

it("speaks the tapped tile while a hand rests on another", async () => {
  await fingerOn("word 4", { id: 1 });
  await wait(2000);
  await tap("word 1");
  expect(heard()).toEqual(["word 4", "word 1"]);
});

it("speaks only the first tile of a slap", async () => {
  const first = await fingerOn("word 1", { id: 1 });
  const second = await fingerOn("word 2", { id: 2 });
  await second.lift(0);
  await first.lift();
  expect(heard()).toEqual(["word 1"]);
});

it("queues once for five quick presses on a tile's corner", async () => {
  for (let count = 0; count < 5; count++) await tap("Add word 1 to queue", { thenMs: 130 });
  expect(heard()).toEqual(["word 1"]);
  expect(queued()).toHaveLength(1);
});

it("queues for a hold and not for a tap, once set to long-press", async () => {
  await unlock();
  await press("Settings");
  await press(/long/i, "radio");
  await press("Back");
  await press("Done");
  await tap("word 1");
  const finger = await fingerOn("word 2");
  await wait(1100);
  await finger.lift();
  expect(heard()).toEqual(["word 1", "word 2"]);
  expect(queued()).toHaveLength(1);
  expect(screen.getByLabelText("Remove word 2 from queue")).toBeOnTheScreen();
});

it("moves a tile that is held and dragged in Edit mode, and keeps that order", async () => {
  await unlock();
  const finger = await fingerOn("word 1");
  await wait(400);
  await finger.slide(180);
  await finger.lift();
  await wait();
  await launch();
  expect(tiles()).toEqual(["word 2", "word 1", "word 3", "word 4"]);
});
