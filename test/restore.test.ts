// The real launch and backup, without screens, so that every step can be the last.
import { mediaOf } from "@/lib/model/records";

import { fakeICloud } from "./backup/icloudModule";
import { storedFiles, storePictures } from "./board";
import { newProcess, phone, switchPhone } from "./fakes/phone";

let mockICloud;
jest.mock("@/modules/icloud", () => ({ icloud: mockICloud }));

const settle = () => jest.advanceTimersByTimeAsync(5000);

/** Starts the app afresh. Its backup runs at the next `settle`. */
async function start() {
  jest.clearAllTimers();
  jest.resetModules();
  phone().running = newProcess();
  await require("@/stores/launch").launch(Promise.resolve());
  const { useBoard } = require("@/stores/board");
  const { useSettings, changeSettings } = require("@/stores/settings");
  await jest.advanceTimersByTimeAsync(0);
  return { board: useBoard.getState, settings: useSettings.getState, changeSettings };
}

function expectWhole({ items, faults }) {
  expect(faults).toEqual([]);
  const needed = items.flatMap(mediaOf).map((path) => phone().documents + path);
  expect(storedFiles("media").sort()).toEqual(needed.sort());
}

it("shows only whole pictures after a stop at any step of a restore, and then finishes it", async () => {
  jest.useFakeTimers();
  const cloud = new Map();
  mockICloud = fakeICloud(cloud);
  const pictures = storePictures(["yes", "no"]);
  (await start()).changeSettings({ gridSize: 4 });
  await settle();
  const androidCopy = [...phone().disk].filter(([uri]) => uri.includes("/backup"));

  const countsAfterStop = new Set();
  for (let steps = 0, stopped = true; stopped; steps++) {
    mockICloud = fakeICloud(new Map([["family", new Map(cloud.get("family"))]]));
    Object.assign(switchPhone(), { disk: new Map(androidCopy), stepsLeft: steps });
    await start();
    await settle();
    stopped = phone().stepsLeft < 0;
    phone().stepsLeft = Infinity;

    const app = await start();
    expectWhole(app.board());
    countsAfterStop.add(app.board().items.length);
    await settle();
    expectWhole(app.board());
    expect(app.board().items).toEqual(pictures);
    expect({ steps, ...app.settings() }).toMatchObject({ steps, gridSize: 4 });
  }
  expect([...countsAfterStop]).toEqual([0, 1, 2]);
});
