import { MIN_GRID_SIZE, MIN_TILE_SIZE, MIN_TOUCH_SIZE } from "@/constants/limits";

import { clamp, type Point, type Rect, type Size } from "./geometry";

export const BOARD_MARGIN = 10;
export const BOARD_GAP = 6;
/** The Queue bar or Edit mode's bar. */
export const BAR_HEIGHT = 68;
export const SIDE_BAR_WIDTH = 84;

/** In landscape below this height, the bars leave the bottom so that tiles keep their size. */
const TALL_ENOUGH = 560;
const ROOMY_GAP = 10;

interface GridShape {
  columns: number;
  rows: number;
}

export interface Grid extends GridShape {
  perPage: number;
  area: Size;
  tile: Size;
  gap: number;
  barsAside: boolean;
}

function gridShape(gridSize: number, landscape: boolean): GridShape {
  const across = gridSize <= 3 ? 1 : gridSize === 9 ? 3 : 2;
  const along = Math.ceil(gridSize / across);
  return landscape ? { columns: along, rows: across } : { columns: across, rows: along };
}

/**
 * The grid of the wanted size in the screen's safe area, or the largest that fits. A banner's
 * `reserved` height makes tiles shorter, but moves none to another page.
 */
export function layOutGrid(screen: Size, gridSize: number, reserved = 0): Grid {
  const landscape = screen.width > screen.height;
  const barsAside = landscape && screen.height < TALL_ENOUGH;
  const row = MIN_TOUCH_SIZE + BOARD_GAP;
  const area = {
    width: screen.width - 2 * BOARD_MARGIN - (barsAside ? SIDE_BAR_WIDTH + BOARD_GAP : 0),
    height: screen.height - BOARD_GAP - row - (barsAside ? 0 : row + BAR_HEIGHT + BOARD_GAP),
  };
  const { columns, rows } = gridShape(gridSize, landscape);
  const tileWith = (gap: number, height = area.height): Size => ({
    width: (area.width - gap * (columns - 1)) / columns,
    height: (height - gap * (rows - 1)) / rows,
  });
  const fits = ({ width, height }: Size): boolean => Math.min(width, height) >= MIN_TILE_SIZE;
  const gap = fits(tileWith(ROOMY_GAP)) ? ROOMY_GAP : BOARD_GAP;
  if (!fits(tileWith(gap)) && gridSize > MIN_GRID_SIZE) {
    return layOutGrid(screen, gridSize - 1, reserved);
  }
  const height = area.height - reserved;
  return {
    columns,
    rows,
    perPage: gridSize,
    area: { ...area, height },
    tile: tileWith(gap, height),
    gap,
    barsAside,
  };
}

export function slotRect({ columns, tile, gap }: Grid, slot: number): Rect {
  const x = (slot % columns) * (tile.width + gap);
  return { x, y: Math.floor(slot / columns) * (tile.height + gap), ...tile };
}

function distanceTo(rect: Rect, { x, y }: Point): number {
  return Math.hypot(
    x - clamp(x, rect.x, rect.x + rect.width),
    y - clamp(y, rect.y, rect.y + rect.height),
  );
}

/** The slot under a point, or from a gap the nearest filled one. Null well inside an empty slot. */
export function slotAt(grid: Grid, filled: number, point: Point): number | null {
  const distances = Array.from({ length: filled }, (_, slot) =>
    distanceTo(slotRect(grid, slot), point),
  );
  const nearest = Math.min(...distances);
  return nearest <= grid.gap * 2 ? distances.indexOf(nearest) : null;
}

export function inCorner(grid: Grid, slot: number, { x, y }: Point): boolean {
  const rect = slotRect(grid, slot);
  return x >= rect.x + rect.width - MIN_TOUCH_SIZE && y <= rect.y + MIN_TOUCH_SIZE;
}

export function countPages(itemCount: number, perPage: number): number {
  return Math.max(1, Math.ceil(itemCount / perPage));
}

export function onPage<T>(items: readonly T[], page: number, perPage: number): T[] {
  return items.slice(page * perPage, (page + 1) * perPage);
}
