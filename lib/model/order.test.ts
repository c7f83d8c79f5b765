import * as fc from "fast-check";

import { anItem } from "@/test/records";

import { byOrder, moveOnto, orderAfter } from "./order";

it("puts a moved record in its target's place, even among ties", () => {
  const orders = fc.array(fc.integer({ min: -3, max: 3 }), { minLength: 1, maxLength: 8 });
  fc.assert(
    fc.property(orders, fc.nat(), fc.nat(), (values, a, b) => {
      const items = values.map((order, i) => anItem({ order, id: `id${i}` })).sort(byOrder);
      const [from, to] = [a % items.length, b % items.length];
      const changed = moveOnto(items, items[from].id, items[to].id);
      const after = items.map((item) => changed.find(({ id }) => id === item.id) ?? item);
      const expected = items.map(({ id }) => id);
      expected.splice(to, 0, ...expected.splice(from, 1));
      expect(after.sort(byOrder).map(({ id }) => id)).toEqual(expected);
    }),
    { seed: 1, numRuns: 500 },
  );
});

it("rewrites one record for a drag", () => {
  const items = [];
  while (items.length < 5) items.push(anItem({ order: orderAfter(items) }));
  expect(moveOnto(items, items[4].id, items[1].id)).toHaveLength(1);
});
