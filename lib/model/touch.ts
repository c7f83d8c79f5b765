import type { Point } from "./geometry";

/** How long a hand takes to land, to settle or to stop bouncing. */
const SETTLE_MS = 300;
const DRIFT = 40;
const MIN_SWIPE = 72;

export interface TouchRules {
  /** Repeated presses at a named place count as bounces. */
  place?: string;
  /** The width of the area that a sideways travel turns. */
  swipeWidth?: number;
  holdMs?: number;
  /** Pressed only by lifting near the landing point, never by resting. After a hold, it drags. */
  deliberate?: boolean;
}

export type TouchInput<T> =
  | { type: "down"; id: string; point: Point; time: number; target: T }
  | { type: "move" | "up" | "cancel"; id: string; point: Point; time: number }
  | { type: "tick"; time: number };

export interface TouchAction<T> {
  type: "press" | "hold" | "swipe" | "drag" | "drop" | "abandon";
  target: T;
  travel: Point;
}

interface Contact<T> {
  id: string;
  target: T;
  phase: "undecided" | "pressed" | "dragging" | "spent";
  landed: Point & { time: number };
  /** Where and since when it has been resting. */
  resting: Point & { time: number };
  point: Point;
}

export interface TouchState<T> {
  contacts: Contact<T>[];
  /** When each named place was last touched or let go. */
  recent: Record<string, number>;
}

interface Step<T> {
  state: TouchState<T>;
  actions: TouchAction<T>[];
}

type Outcome<T> = [Contact<T>, TouchAction<T>["type"]?];

export const NO_TOUCHES: TouchState<never> = { contacts: [], recent: {} };

const distance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);
const travelOf = ({ point, landed }: Contact<unknown>): Point => ({
  x: point.x - landed.x,
  y: point.y - landed.y,
});

/** Decides every touch on the Board. It is written for hands with ataxia and tremor. */
export function stepTouch<T extends TouchRules>(
  state: TouchState<T>,
  input: TouchInput<T>,
): Step<T> {
  if (input.type === "down") return { state: land(state, input), actions: [] };

  const contacts: Contact<T>[] = [];
  const actions: TouchAction<T>[] = [];
  let { recent } = state;
  for (const contact of state.contacts) {
    if (input.type !== "tick" && input.id !== contact.id) {
      contacts.push(contact);
      continue;
    }
    const [next, type] = input.type === "tick" ? wait(contact, input.time) : follow(contact, input);
    if (type) actions.push({ type, target: next.target, travel: travelOf(next) });
    if (input.type === "tick" || input.type === "move") contacts.push(next);
    else recent = noted(recent, next.target, input.time);
  }
  return { state: { contacts, recent }, actions };
}

/** When the next tick is due, or Infinity. */
export function nextTickAt(state: TouchState<TouchRules>): number {
  return Math.min(...state.contacts.map(dueAt));
}

function land<T extends TouchRules>(
  state: TouchState<T>,
  { id, point, time, target }: Extract<TouchInput<T>, { type: "down" }>,
): TouchState<T> {
  const others = state.contacts.filter((contact) => contact.id !== id);
  const sameHand = others.some((other) => time - other.landed.time <= SETTLE_MS);
  const bounce = time - (state.recent[target.place ?? ""] ?? -Infinity) <= SETTLE_MS;
  const landed = { ...point, time };
  const phase = sameHand || bounce ? "spent" : "undecided";
  return {
    contacts: [...others, { id, target, phase, landed, resting: landed, point }],
    recent: noted(state.recent, target, time),
  };
}

function noted(
  recent: Record<string, number>,
  { place }: TouchRules,
  time: number,
): Record<string, number> {
  if (!place) return recent;
  const fresh = Object.entries(recent).filter(([, at]) => time - at <= SETTLE_MS);
  return { ...Object.fromEntries(fresh), [place]: time };
}

function dueAt({ phase, target, landed, resting }: Contact<TouchRules>): number {
  const holdMs = target.holdMs ?? Infinity;
  if (phase === "pressed") return landed.time + holdMs;
  if (phase === "undecided") return resting.time + (target.deliberate ? holdMs : SETTLE_MS);
  return Infinity;
}

function wait<T extends TouchRules>(contact: Contact<T>, time: number): Outcome<T> {
  if (time < dueAt(contact)) return [contact];
  if (contact.phase === "pressed") return [{ ...contact, phase: "spent" }, "hold"];
  if (contact.target.deliberate) return [{ ...contact, phase: "dragging" }, "hold"];
  return [{ ...contact, phase: "pressed" }, "press"];
}

function follow<T extends TouchRules>(
  before: Contact<T>,
  { type, point, time }: Extract<TouchInput<T>, { type: "move" | "up" | "cancel" }>,
): Outcome<T> {
  const contact = type === "cancel" ? before : { ...before, point };
  if (contact.phase === "dragging") {
    return [contact, ({ move: "drag", up: "drop", cancel: "abandon" } as const)[type]];
  }
  if (contact.phase !== "undecided") return [contact];
  if (isSwipe(contact)) return [{ ...contact, phase: "spent" }, "swipe"];
  if (type === "move") {
    const settled = distance(point, contact.resting) <= DRIFT;
    return [settled ? contact : { ...contact, resting: { ...point, time } }];
  }
  // A cancelled touch still presses: phones cancel one that looks like a palm or a slap.
  const pressed =
    !contact.target.deliberate || (type === "up" && distance(point, contact.landed) <= DRIFT);
  return pressed ? [contact, "press"] : [contact];
}

function isSwipe(contact: Contact<TouchRules>): boolean {
  const { x, y } = travelOf(contact);
  const needed = Math.max(MIN_SWIPE, (contact.target.swipeWidth ?? Infinity) / 4);
  return Math.abs(x) >= needed && Math.abs(x) >= 2 * Math.abs(y);
}
