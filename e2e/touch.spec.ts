import * as fc from "fast-check";

import { button, expect, sounds, test } from "./support/app";
import { centreOf, fingersOn, pause } from "./support/fingers";
import { aCategory, boardFiles, numbered, openWith, storedFiles } from "./support/storage";

/** Opens 12 pictures. Picture n lasts n + 4 s, so `heard` can name them. */
async function openBoard(page, settings) {
  const pictures = numbered(12).map(({ label }, i) => ({ label, seconds: i + 5 }));
  await openWith(page, await boardFiles(pictures, [aCategory("Family")]), settings);
  return {
    fingers: await fingersOn(page),
    at: (name) => centreOf(button(page, name)),
    heard: async () => (await sounds(page)).map(({ seconds }) => Math.round(seconds) - 4),
    onPage: (n) => expect(page.getByRole("img", { name: `Page ${n} of 2` })).toBeVisible(),
  };
}

test("a swipe turns the page and says nothing, also while JavaScript is busy", async ({ page }) => {
  const { fingers, at, heard, onPage } = await openBoard(page);
  const start = await at("P4");
  await fingers.stroke(start, [-60, 10], [-60, 10]);
  await onPage(2);
  await page.evaluate(() => {
    const stall = () => {
      for (const end = performance.now() + 600; performance.now() < end;);
    };
    addEventListener("pointerdown", () => setTimeout(stall), { once: true });
  });
  const landing = fingers.down(1, { x: 80, y: start.y });
  await pause(100);
  await Promise.all([landing, fingers.move(1, 70), fingers.move(1, 70), fingers.up(1)]);
  await onPage(1);
  expect(await heard()).toEqual([]);
});

test("a drifting, sliding or between-tiles touch speaks where it landed", async ({ page }) => {
  const { fingers, at, heard, onPage } = await openBoard(page);
  await fingers.stroke(await at("P1"), [20, 5]);
  await expect.poll(heard).toEqual([1]);
  await fingers.stroke(await at("P2"), [-50, 120], [-60, 120]);
  await expect.poll(heard).toEqual([1, 2]);
  const box = await button(page, "P5").boundingBox();
  await fingers.stroke({ x: box.x + box.width + 3, y: box.y + 100 });
  await expect.poll(heard).toEqual([1, 2, 5]);
  await onPage(1);
});

test("a resting touch speaks before it lifts, and then cannot turn the page", async ({ page }) => {
  const { fingers, at, heard, onPage } = await openBoard(page);
  await fingers.down(1, await at("P2"));
  await expect.poll(heard).toEqual([2]);
  await fingers.move(1, -200);
  await fingers.up(1);
  await onPage(1);
  expect(await heard()).toEqual([2]);
});

test("five quick presses give one playback, one queue entry and one page turn", async ({
  page,
}) => {
  const { fingers, at, heard } = await openBoard(page, { gridSize: 4 });
  await fingers.taps(await at("P1"), 5, 130);
  await expect.poll(heard).toEqual([1]);
  await fingers.taps(await at("Add P2 to queue"), 5, 130);
  await expect(page.getByTestId("queue-entry")).toHaveCount(1);
  expect(await heard()).toEqual([1, 2]);
  await fingers.taps(await at("Next page"), 3, 100);
  await expect(page.getByRole("img", { name: "Page 2 of 3" })).toBeVisible();
});

test("of a slap only the first contact acts, and a resting hand stops nothing", async ({
  page,
}) => {
  const { fingers, at, heard, onPage } = await openBoard(page);
  const [first, second, third, next] = await Promise.all(["P1", "P6", "P3", "Next page"].map(at));
  await Promise.all([fingers.down(1, first), fingers.down(2, second)]);
  await expect.poll(heard).toEqual([1]);
  await pause(500);
  await fingers.stroke(third);
  await expect.poll(heard).toEqual([1, 3]);
  await fingers.stroke(next, [-20, 15]);
  await onPage(2);
  await fingers.stroke(await centreOf(page.getByRole("tab", { name: "Family" })), [20, 10]);
  await expect(page.getByText("No pictures in Family yet")).toBeVisible();
});

test("two quick presses on Play play the sentence, and a later one stops it", async ({ page }) => {
  const { fingers, at, heard } = await openBoard(page);
  await button(page, "Add P6 to queue").tap();
  await expect(page.getByTestId("queue-entry")).toHaveCount(1);
  const play = await at("Play queue");
  await fingers.taps(play, 2, 150);
  await pause(500);
  await expect(button(page, "Stop queue")).toBeVisible();
  await fingers.stroke(play, [10, 20]);
  await expect(button(page, "Play queue")).toBeVisible();
  expect(await heard()).toEqual([6, 6]);
});

test("in long-press mode a touch speaks, and queues when held", async ({ page }) => {
  const { fingers, at, heard } = await openBoard(page, { queueMode: "longPress" });
  await fingers.stroke(await at("P1"));
  await fingers.down(1, await at("P2"));
  await expect(page.getByTestId("queue-entry")).toHaveCount(1);
  await expect(button(page, "Remove P2 from queue")).toBeVisible();
  expect(await heard()).toEqual([1, 2]);
});

test("5,000 random touches change nothing and leave the Board speaking", async ({ page }) => {
  test.setTimeout(600_000);
  const { fingers, heard } = await openBoard(page);
  const saved = async () => [
    await storedFiles(page),
    await page.evaluate(() => localStorage.settings),
  ];
  const before = await saved();
  const range = (min, max) => fc.noBias(fc.integer({ min, max }));
  const touches = fc.sample(
    fc.tuple(range(0, 389), range(0, 843), range(-120, 120), range(-60, 60), range(0, 9)),
    { seed: 7, numRuns: 5000 },
  );
  for (let done = 0; done < touches.length; done += 20) {
    const batch = touches
      .slice(done, done + 20)
      .flatMap(([x, y, dx, dy, kind]) =>
        kind === 0
          ? [fingers.down(1, { x, y }), fingers.stroke({ x: 389 - x, y: 843 - y }), fingers.up(1)]
          : fingers.stroke({ x, y }, ...(kind < 3 ? [[dx, dy]] : [])),
      );
    await Promise.all(batch);
  }
  await expect(button(page, "Edit board")).toBeVisible();
  expect(await saved()).toEqual(before);
  await pause(500);
  await page.getByRole("tab", { name: "All" }).tap();
  await button(page, "P1").tap();
  await button(page, "P2").tap();
  await expect.poll(async () => (await heard()).at(-1)).toBe(2);
});

test("a silent tile shakes, unless motion is reduced", async ({ page }) => {
  await openWith(page, await boardFiles([{ label: "Quiet", seconds: 0 }]));
  const shakes = () =>
    button(page, "Quiet").evaluate(
      (tile) => (tile.click(), tile.getAnimations({ subtree: true }).length),
    );
  await page.emulateMedia({ reducedMotion: "reduce" });
  expect(await shakes()).toBe(0);
  await page.emulateMedia({ reducedMotion: "no-preference" });
  expect(await shakes()).toBe(1);
});
