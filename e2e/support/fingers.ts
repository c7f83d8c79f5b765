export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

export const pause = (ms) => new Promise((resume) => setTimeout(resume, ms));

/** Real touch events, several fingers at a time. Each is sent without waiting for the page. */
export async function fingersOn(page) {
  const session = await page.context().newCDPSession(page);
  const down = new Map();
  const send = (type, touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });
  const fingers = {
    down(id, point) {
      down.set(id, { id, ...point });
      return send("touchStart", [...down.values()]);
    },
    move(id, dx, dy = 0) {
      const { x, y } = down.get(id);
      down.set(id, { id, x: x + dx, y: y + dy });
      return send("touchMove", [...down.values()]);
    },
    up(id) {
      const lifted = down.get(id);
      down.delete(id);
      return send("touchEnd", [lifted]);
    },
    /** One quick touch through these moves. */
    stroke: (point, ...moves) =>
      Promise.all([
        fingers.down(9, point),
        ...moves.map(([dx, dy]) => fingers.move(9, dx, dy)),
        fingers.up(9),
      ]),
    async taps(point, count, apartMs) {
      const sent = [];
      for (let i = 0; i < count; i++) {
        sent.push(fingers.stroke(point));
        await pause(apartMs);
      }
      await Promise.all(sent);
    },
  };
  return fingers;
}
