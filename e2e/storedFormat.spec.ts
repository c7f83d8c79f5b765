import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { button, expect, sounds, test } from "./support/app";
import { openWith } from "./support/storage";

function fixtureFolder(folder, encoding) {
  const root = join("e2e/fixtures/format-1", folder);
  return readdirSync(root).map((name) => [
    `${folder}/${name}`,
    readFileSync(join(root, name), encoding),
  ]);
}

test("a board stored in format 1 opens whole", async ({ page }) => {
  await openWith(
    page,
    Object.fromEntries([...fixtureFolder("records", "utf8"), ...fixtureFolder("media")]),
  );
  const tiles = page.getByTestId("grid").getByRole("button", { name: /^(?!Add)/ });
  await expect(tiles).toHaveText(["りんご 🍎", "Ball"]);
  for (const tile of await tiles.all())
    await expect(tile.locator("img")).toHaveJSProperty("naturalWidth", 96);
  await page.getByRole("tab", { name: "Food" }).tap();
  await expect(tiles).toHaveText(["りんご 🍎"]);
  await button(page, "りんご 🍎").tap();
  await expect.poll(() => sounds(page)).toHaveLength(1);
});
