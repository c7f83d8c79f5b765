import { alert, answerGate, button, enterEditMode, expect, sounds, test } from "./support/app";
import { centreOf, fingersOn, pause } from "./support/fingers";
import { aCategory, boardFiles, numbered, openWith } from "./support/storage";

const tiles = (page) => page.getByRole("button", { name: /^P\d+$/ });
const dots = (page, name) => expect(page.getByRole("img", { name })).toBeVisible();
const queued = (page) =>
  page
    .getByRole("button", { name: /^Remove/ })
    .evaluateAll((all) =>
      all
        .sort((a, b) => a.getBoundingClientRect().x - b.getBoundingClientRect().x)
        .map((one) => one.ariaLabel.split(" ")[1]),
    );

async function queue(page, ...labels) {
  for (const label of labels) await button(page, `Add ${label} to queue`).press("Enter");
}

test("grid size 4 shows 12 pictures on 3 pages, and 10 on 2", async ({ page }) => {
  await openWith(page, await boardFiles(numbered(12)));
  await enterEditMode(page);
  for (const [name, clickCount, count, pages] of [
    ["Fewer", 2, 4, 3],
    ["More", 6, 10, 2],
  ]) {
    await button(page, "Settings").click();
    for (let i = 0; i < clickCount; i++) await button(page, `${name} pictures per page`).click();
    await button(page, "Back").click();
    await expect(tiles(page)).toHaveCount(count);
    await dots(page, `Page 1 of ${pages}`);
  }
  await page.reload();
  await expect(tiles(page)).toHaveCount(10);
});

test("the queue plays in order with gaps and highlights, skips silence, and stops", async ({
  page,
}) => {
  await openWith(page, await boardFiles([...numbered(2), { label: "P3", seconds: 0 }]));
  await queue(page, "P1", "P3", "P2", "P1");
  await page.reload();
  await button(page, "Play queue").tap();
  for (const index of [0, 2, 3]) {
    await page.getByTestId("queue-entry").nth(index).getByTestId("highlight").waitFor();
  }
  await expect(button(page, "Play queue")).toBeVisible();
  const heard = await sounds(page);
  expect(heard.map(({ seconds }) => seconds.toFixed(1))).toEqual(["1.0", "1.1", "1.0"]);
  expect(heard[1].at - heard[0].stoppedAt).toBeGreaterThanOrEqual(390);

  await button(page, "Play queue").tap();
  await button(page, "Stop queue").press("Enter");
  await pause(2000);
  expect(await sounds(page)).toHaveLength(4);
});

test("the queue holds 10, and can be trimmed and cleared", async ({ page }) => {
  await openWith(page, await boardFiles(numbered(2)));
  await queue(page, ...Array(9).fill("P1"), "P2", "P1");
  await expect(alert(page, "Queue is full")).toBeVisible();
  await expect(page.getByTestId("queue-entry")).toHaveCount(10);
  await button(page, "Remove P2 from queue").tap();
  await expect(page.getByTestId("queue-entry")).toHaveCount(9);
  await button(page, "Clear queue").tap();
  await expect(page.getByTestId("queue-entry")).toHaveCount(0);
});

test("a finger scrolls a long queue", async ({ page }) => {
  await openWith(page, await boardFiles(numbered(2)));
  await queue(page, "P2", ...Array(4).fill("P1"));
  await expect(page.getByTestId("queue-entry")).toHaveCount(5);
  await expect(button(page, "Remove P2 from queue")).not.toBeInViewport();
  const { y } = await centreOf(button(page, "Play queue"));
  const fingers = await fingersOn(page);
  await expect(async () => {
    await fingers.stroke({ x: 100, y: y + 20 }, [40, 0], [40, 0], [40, 0]);
    await expect(button(page, "Remove P2 from queue")).toBeInViewport({ timeout: 2000 });
  }).toPass({ timeout: 15_000 });
});

test("a thumbnail is dragged to a new place in the queue", async ({ page }) => {
  await openWith(page, await boardFiles(numbered(3)));
  await queue(page, "P1", "P2", "P3");
  await expect.poll(() => queued(page)).toEqual(["P1", "P2", "P3"]);
  await pause(1000);
  const fingers = await fingersOn(page);
  const { x, y } = await centreOf(page.getByTestId("queue-entry").first().locator("img"));
  await fingers.down(1, { x: x - 10, y: y + 10 });
  await pause(800);
  for (let i = 0; i < 8; i++) await fingers.move(1, 10).then(() => pause(40));
  await pause(400);
  await fingers.up(1);
  await pause(800);
  await page.reload();
  await expect.poll(() => queued(page)).toEqual(["P2", "P1", "P3"]);
});

test("a category lists its pictures, and deleting it keeps them", async ({ page }) => {
  await openWith(page, await boardFiles(numbered(3)));
  await enterEditMode(page);
  await button(page, "Add category").click();
  await button(page, "Save").click();
  await expect(alert(page, "Type a name")).toBeVisible();
  await page.getByRole("textbox", { name: "Name" }).fill("  Family ");
  await page.getByRole("radio", { name: "Blue" }).click();
  await page.getByRole("radio", { name: "House" }).click();
  await button(page, "Save").click();
  for (const label of ["P1", "P3"]) {
    await button(page, label).tap();
    await page.getByRole("checkbox", { name: "Family" }).click();
    await button(page, "Save").click();
  }
  await page.getByRole("tab", { name: "Family" }).tap();
  await expect(tiles(page)).toHaveText([/P1/, /P3/]);
  await button(page, "Edit Family").click();
  await button(page, "Delete").click();
  await button(page, "Delete category only").click();
  await expect(page.getByRole("tab")).toHaveCount(1);
  await expect(tiles(page)).toHaveCount(3);
});

test("the gate ignores a tap, and opens to a hold and the right sum", async ({ page }) => {
  await openWith(page, await boardFiles(numbered(1)));
  await button(page, "Edit board").tap();
  await pause(2300);
  await expect(button(page, "Unlock")).toBeHidden();
  const fingers = await fingersOn(page);
  await fingers.down(1, await centreOf(button(page, "Edit board")));
  await expect(button(page, "Unlock")).toBeVisible();
  await fingers.up(1);
  await page.getByRole("textbox", { name: "Answer" }).fill("1");
  await button(page, "Unlock").click();
  await expect(alert(page, "not it")).toBeVisible();
  await answerGate(page);
  await expect(button(page, "Done")).toBeVisible();
});

test("links and reloads do not pass the gate", async ({ page }) => {
  await openWith(page, await boardFiles(numbered(1)));
  for (const path of ["/settings", "/item", "/camera", "/frame", "/category", "/nowhere"]) {
    await page.goto(path);
    await expect(button(page, "Edit board")).toBeVisible();
    await expect(button(page, "Back")).toBeHidden();
  }
});

test("leaving the app ends Edit mode and keeps the draft", async ({ page }) => {
  await openWith(page, await boardFiles(numbered(1)));
  await enterEditMode(page);
  await button(page, "P1").tap();
  const label = '<b>雪</b> 👨‍👩‍👧‍👦 & "é"';
  await page.getByRole("textbox", { name: "Label" }).fill(` ${label}  `);
  for (const value of ["hidden", "visible"]) {
    await page.evaluate((value) => {
      Object.defineProperty(document, "visibilityState", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    }, value);
  }
  await enterEditMode(page);
  await button(page, "Continue editing").click();
  await button(page, "Save").click();
  await expect(button(page, label)).toContainText(label);
});

test("two minutes without a touch end Edit mode", async ({ page }) => {
  await page.clock.install();
  await openWith(page, await boardFiles(numbered(1)));
  await enterEditMode(page);
  await expect(button(page, "Done")).toBeVisible();
  await page.clock.fastForward(121_000);
  await expect(button(page, "Edit board")).toBeVisible();
});

test("a tile moves by drag across pages, and by buttons", async ({ page }) => {
  await openWith(page, await boardFiles(numbered(8)), { gridSize: 4 });
  await enterEditMode(page);
  await expect(button(page, "Done")).toBeVisible();
  const fingers = await fingersOn(page);
  const start = await centreOf(button(page, "P1"));
  await fingers.down(1, start);
  await expect(page.getByTestId("highlight")).toBeVisible();
  await fingers.move(1, 380 - start.x);
  await dots(page, "Page 2 of 2");
  await fingers.move(1, -80);
  await fingers.up(1);
  await expect(tiles(page)).toHaveText([/P6/, /P1/, /P7/, /P8/]);
  await button(page, "P1").tap();
  await button(page, "Move later").click();
  await button(page, "Back").click();
  await expect(tiles(page)).toHaveText([/P6/, /P7/, /P1/, /P8/]);
});

test("deleting a picture asks, empties its queue entries and clamps the page", async ({ page }) => {
  await openWith(page, await boardFiles(numbered(7), [aCategory("Food")]));
  await button(page, "Next page").tap();
  await queue(page, "P7");
  await enterEditMode(page);
  await button(page, "P7").tap();
  await button(page, "Delete").click();
  await expect(page.getByText("Later pictures move up")).toBeVisible();
  await button(page, "Delete picture").click();
  await button(page, "Done").click();
  await dots(page, "Page 1 of 1");
  await expect(button(page, "Play queue")).toBeDisabled();
});
