import { layOutGrid, slotAt } from "./grid";

it.each([
  [375, 647],
  [667, 375],
  [390, 763],
  [750, 369],
])("fits every grid size in a safe area of %i by %i", (width, height) => {
  for (let gridSize = 2; gridSize <= 10; gridSize++) {
    const { perPage, tile } = layOutGrid({ width, height }, gridSize);
    expect(perPage).toBe(gridSize);
    expect(Math.min(tile.width, tile.height)).toBeGreaterThanOrEqual(88);
  }
});

it("uses the largest size that fits on a smaller screen", () => {
  expect(layOutGrid({ width: 320, height: 548 }, 10).perPage).toBe(9);
});

it("gives a gap to the nearest tile, and an empty slot to none", () => {
  const grid = layOutGrid({ width: 390, height: 763 }, 6);
  expect(slotAt(grid, 3, { x: grid.tile.width + 6, y: 20 })).toBe(1);
  expect(slotAt(grid, 3, { x: 300, y: grid.area.height - 20 })).toBeNull();
});
