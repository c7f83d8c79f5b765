import { readdirSync, readFileSync } from "node:fs";

import { launch, screen, wait } from "../app";
import { heard, lookAtPhotoIn, storedBoard, storedFiles, tiles } from "../board";
import { placeFile } from "../fakes/fileSystem";
import { phone } from "../fakes/phone";
import { tap, unlock } from "../hands";

const FIXTURE = "e2e/fixtures/format-1/";
const APPLE = "りんご 🍎";

it("opens a board stored in format 1 whole, and rewrites none of it", async () => {
  for (const folder of ["records/", "media/"]) {
    for (const name of readdirSync(FIXTURE + folder)) {
      placeFile(phone().documents + folder + name, readFileSync(FIXTURE + folder + name));
    }
  }
  const recording = storedFiles("media").find((uri) => uri.endsWith(".webm"));
  phone().clips.set(recording, { says: "apple", durationMs: 1134 });
  const before = storedBoard();
  // Within 30 days of the fixture's tombstone, which is then due to go.
  jest.useFakeTimers({ now: Date.parse("2027-01-07") });
  await launch();
  await wait(5000);

  expect(tiles()).toEqual([APPLE, "Ball"]);
  for (const label of tiles()) expect((await lookAtPhotoIn(label)).width).toBe(96);
  await tap("Food", { role: "tab" });
  expect(tiles()).toEqual([APPLE]);
  await tap(APPLE);
  expect(heard()).toEqual(["apple"]);
  await unlock();
  expect(screen.queryByText(/damaged|newer/)).toBeNull();
  expect(storedBoard()).toEqual(before);
});
