import { nextSum, solves } from "./gate";
import { categoryNameProblem, labelProblem, tidyText } from "./text";

it.each([
  ["  more \t juice\n", "more juice"],
  ["cafe\u0301", "café"],
  ["\u200B \u00A0", ""],
  ["<b>&amp;</b>", "<b>&amp;</b>"],
  ["👨‍👩‍👧‍👦 می\u200Cخواهم", "👨‍👩‍👧‍👦 می\u200Cخواهم"],
])("keeps %j as %j", (typed, kept) => {
  expect(tidyText(typed)).toBe(kept);
});

it("counts characters as people see them", () => {
  expect(labelProblem(` ${"👨‍👩‍👧‍👦".repeat(40)} `)).toBeNull();
  expect(labelProblem("a".repeat(41))).toMatch("at most 40");
  expect(categoryNameProblem("雪".repeat(31))).toMatch("at most 30");
  expect(categoryNameProblem(" \u200B")).toMatch("Type a name");
});

it("takes the gate's answer as any keypad types it, and never repeats a total", () => {
  expect([" 12 ", "１２", "١٢", "", "1", "13"].map((typed) => solves([7, 5], typed))).toEqual([
    true,
    true,
    true,
    false,
    false,
    false,
  ]);
  const totals = Array.from({ length: 50 }, (_, i) => nextSum([7, 5], () => i / 50)).map(
    ([a, b]) => a + b,
  );
  expect(new Set(totals)).toEqual(new Set([13, 14, 15, 16, 17, 18]));
});
