import { Platform } from "react-native";

import { fakeICloud } from "../backup/icloudModule";
import { setOffline } from "../backup/network";
import { phone, switchPhone } from "../fakes/phone";
import { anItem } from "../records";

let mockICloud;
jest.mock("@/modules/icloud", () => ({ icloud: mockICloud }));
jest.mock("expo-network", () => require("../backup/network"));
jest.mock("@/components/ui/Glyph", () => ({ Glyph: () => null }));

/** Starts the app's stores afresh on the current phone, and shows the Backup section. */
async function launch() {
  jest.clearAllTimers();
  jest.resetModules();
  const { act, fireEvent, render } = require("@testing-library/react-native/pure");
  const { library, loadBoard, useBoard } = require("@/stores/board");
  const { loadSettings, ...settings } = require("@/stores/settings");
  const { BackupSection } = require("@/components/backup/BackupSection");
  const { writeScratch } = require("@/lib/storage/files");
  const after = (task) =>
    act(async () => {
      await task();
      await jest.advanceTimersByTimeAsync(5000);
    });
  await Promise.all([loadBoard(), loadSettings()]);
  const view = await render(require("react").createElement(BackupSection));
  await after(require("@/stores/sync").startBackup);
  const add = (label) =>
    library.change(async (turn) => {
      const photoPath = await turn.addMedia(await writeScratch(label, "jpg"), "jpg");
      await turn.put(anItem({ label, photoPath }));
    });
  const labels = () => useBoard.getState().items.map((item) => item.label);
  return { view, after, add, labels, fireEvent, ...settings };
}

/** Android restores the backup folder at install; iCloud is simply there. */
function replacePhone() {
  const restored = [...phone().disk].filter(([uri]) => uri.includes("/backup"));
  switchPhone().disk = new Map(restored);
}

const onIOS = Platform.OS === "ios";

beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = true;
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
  mockICloud = fakeICloud();
});

it("backs up a picture added offline, and brings it and the settings to a second phone", async () => {
  setOffline(true);
  const first = await launch();
  await first.after(() => first.add("dog"));
  await first.after(() => first.changeSettings({ gridSize: 4 }));
  expect(first.view.getByText("Offline")).toBeTruthy();
  expect(first.view.queryAllByText("Never")).toHaveLength(onIOS ? 1 : 0);

  await first.after(() => setOffline(false));
  expect(first.view.getByText(onIOS ? "Up to date" : "Copy ready")).toBeTruthy();
  expect(first.view.getByText(/^Today, \d\d:\d\d$/)).toBeTruthy();
  expect(first.view.queryAllByText(/sync/i)).toHaveLength(onIOS ? 1 : 0);

  replacePhone();
  const second = await launch();
  expect(second.labels()).toEqual(["dog"]);
  expect(second.useSettings.getState().gridSize).toBe(4);
});

if (onIOS) {
  it("shows the banner when signed out, and asks before using another account", async () => {
    const first = await launch();
    await first.after(() => first.add("dog"));
    mockICloud.signedIn = null;
    const { view } = await launch();
    expect(view.getByText("Backup is off: sign in to your device's cloud account")).toBeTruthy();

    mockICloud.signedIn = "grandparent";
    const app = await launch();
    expect(await mockICloud.list("grandparent")).toEqual([]);
    await app.fireEvent.press(app.view.getByText("Use this iCloud account"));
    await app.after(() => {});
    expect(app.view.getByText("Up to date")).toBeTruthy();
    expect(await mockICloud.list("grandparent")).toHaveLength(3);
  });
}
