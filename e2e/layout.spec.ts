import { AxeBuilder } from "@axe-core/playwright";

import { answerGate, button, expect, test } from "./support/app";
import { aCategory, boardFiles, numbered, openWith } from "./support/storage";

const SHAPES = {
  2: [1, 2],
  3: [1, 3],
  4: [2, 2],
  5: [2, 3],
  6: [2, 3],
  7: [2, 4],
  8: [2, 4],
  9: [3, 3],
  10: [2, 5],
};
const SCREENS = [
  [375, 667],
  [390, 844],
  [820, 1180],
].flatMap(([a, b]) => [
  { width: a, height: b },
  { width: b, height: a },
]);

const boxesOf = (locator) =>
  locator.evaluateAll((all) => all.map((one) => one.getBoundingClientRect().toJSON()));
const overlap = (a, b) =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

for (const [gridSize, shape] of Object.entries(SHAPES)) {
  test(`grid size ${gridSize} keeps 88 pt tiles on every screen`, async ({ page }) => {
    await openWith(page, await boardFiles(numbered(12)), { gridSize: Number(gridSize) });
    for (const screen of SCREENS) {
      await page.setViewportSize(screen);
      await expect(async () => {
        const tiles = await boxesOf(page.getByRole("button", { name: /^P\d+$/ }));
        const controls = await boxesOf(
          page
            .getByRole("button", { name: /page$|^(Play|Clear) queue|board$/ })
            .or(page.getByRole("tab")),
        );
        const distinct = (side) => new Set(tiles.map((tile) => tile[side])).size;
        expect(tiles).toHaveLength(Number(gridSize));
        expect([distinct("left"), distinct("top")]).toEqual(
          screen.width < screen.height ? shape : [...shape].reverse(),
        );
        const all = [...tiles, ...controls];
        for (const box of all) {
          expect(Math.min(box.width, box.height)).toBeGreaterThanOrEqual(
            tiles.includes(box) ? 88 : 44,
          );
          expect(
            Math.min(box.left, box.top, screen.width - box.right, screen.height - box.bottom),
          ).toBeGreaterThanOrEqual(0);
          expect(all.filter((other) => overlap(box, other))).toHaveLength(1);
        }
      }).toPass({ timeout: 15_000 });
    }
  });
}

test("axe finds no violation on any screen", async ({ page }) => {
  async function check(landmark) {
    await button(page, landmark).waitFor();
    const { violations } = await new AxeBuilder({ page }).analyze();
    const found = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
    expect.soft(found, landmark).toEqual([]);
  }

  await page.goto("/");
  await check("Add first picture");
  await openWith(page, await boardFiles(numbered(8), [aCategory("Family")]));
  await button(page, "Add P1 to queue").tap();
  await check("Remove P1 from queue");
  await button(page, "Edit board").press("Enter");
  await check("Unlock");
  await answerGate(page);
  await check("Done");
  for (const [opener, landmark] of [
    ["Settings", "More pictures per page"],
    ["Add category", "Save"],
  ]) {
    await button(page, opener).click();
    await check(landmark);
    await button(page, "Back").click();
  }
  await button(page, "P1").tap();
  await check("Take photo");
  await button(page, "Take photo").click();
  await expect(button(page, "Shutter")).toBeEnabled();
  await check("Shutter");
  await button(page, "Shutter").click();
  await check("Use photo");
});
