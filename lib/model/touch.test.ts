import { nextTickAt, NO_TOUCHES, stepTouch } from "./touch";

const tile = { name: "tile", swipeWidth: 400 };
const other = { name: "other", swipeWidth: 400 };
const arrow = { name: "arrow", place: "next" };

/** Each event is [time, type, finger, x, y, target]. Ticks come when they are due. */
function actionsOf(...events) {
  let state = NO_TOUCHES;
  const seen = [];
  const feed = (input) => {
    const step = stepTouch(state, input);
    state = step.state;
    seen.push(...step.actions.map(({ type, target }) => `${input.time} ${type} ${target.name}`));
  };
  for (const [time, type, id, x = 0, y = 0, target = tile] of events) {
    while (nextTickAt(state) <= time) feed({ type: "tick", time: nextTickAt(state) });
    feed({ type, id, point: { x, y }, time, target });
  }
  return seen;
}

const tap = (time, target) => [
  [time, "down", "a", 0, 0, target],
  [time + 40, "up", "a"],
];

it.each([
  [100, 50, "swipe"],
  [-100, 0, "swipe"],
  [99, 0, "press"],
  [100, 51, "press"],
  [0, 300, "press"],
])("a travel of %i, %i on a 400 pt grid is a %s", (x, y, action) => {
  expect(actionsOf([0, "down", "a"], [90, "up", "a", x, y])).toEqual([`90 ${action} tile`]);
});

it("needs 72 pt to swipe a narrow grid", () => {
  const narrow = { name: "tile", swipeWidth: 200 };
  expect(actionsOf([0, "down", "a", 0, 0, narrow], [90, "up", "a", 71])).toEqual(["90 press tile"]);
});

it("presses after 300 ms of rest within 40 pt, and then cannot swipe", () => {
  expect(actionsOf([0, "down", "a"], [100, "move", "a", 40], [900, "up", "a", 300])).toEqual([
    "300 press tile",
  ]);
  expect(actionsOf([0, "down", "a"], [100, "move", "a", 41], [900, "up", "a", 300])).toEqual([
    "400 press tile",
  ]);
});

it("takes a contact within 300 ms of another as the same hand", () => {
  const second = (time) =>
    actionsOf(
      [0, "down", "a"],
      [time, "down", "b", 0, 0, other],
      [time + 10, "up", "b"],
      [900, "up", "a"],
    );
  expect(second(300)).toEqual(["300 press tile"]);
  expect(second(301)).toEqual(["300 press tile", "311 press other"]);
});

it("ignores bounces, each of which restarts the wait", () => {
  const presses = [0, 250, 500, 750, 1100].flatMap((time) => tap(time, arrow));
  expect(actionsOf(...presses)).toEqual(["40 press arrow", "1140 press arrow"]);
});

it("speaks for a touch that the system cancels, but does nothing deliberate", () => {
  expect(actionsOf([0, "down", "a"], [50, "cancel", "a"])).toEqual(["50 press tile"]);
  expect(actionsOf([0, "down", "a", 0, 0, { deliberate: true }], [50, "cancel", "a"])).toEqual([]);
});

it("holds a second after landing, having pressed on the way", () => {
  expect(actionsOf([0, "down", "a", 0, 0, { ...tile, holdMs: 1000 }], [2500, "up", "a"])).toEqual([
    "300 press tile",
    "1000 hold tile",
  ]);
});
