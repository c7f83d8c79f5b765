// What people do to the running app, through the names that a screen reader speaks.
import { Platform, StyleSheet } from "react-native";

import { fire, happen, screen, setAppState, wait } from "./app";
import { phone } from "./fakes/phone";
import { aPhoto } from "./photos";

/** Longer than the Board's allowance for a bouncing finger. */
const PAUSE_MS = 350;

export const button = (name) => screen.getByRole("button", { name });

/** Presses a caregiver's control. */
export async function press(name, role = "button") {
  await fire(screen.getByRole(role, { name }), "press");
  await wait();
}

export const type = (name, text) => fire(screen.getByLabelText(name), "changeText", text);

/** Puts a finger on the middle of one of the Board's controls, and returns what it can do next. */
export async function fingerOn(name, { role = "button", id = 0 } = {}) {
  const element = screen.getAllByRole(role, { name })[0];
  let surface = element;
  while (!surface.props.touchCallbacks) surface = surface.parent;
  const {
    left = 0,
    top = 0,
    width = 0,
    height = 0,
  } = StyleSheet.flatten(element.parent.props.style) ?? {};
  const onCorner = /^Add .* to queue$/.test(name);
  const point = onCorner
    ? { x: left + width - 15, y: top + 25 }
    : { x: left + width / 2, y: top + height / 2 };

  function report(callback, numberOfTouches, ms) {
    const changedTouches = [{ id, ...point, absoluteX: point.x, absoluteY: point.y }];
    const event = { changedTouches, numberOfTouches };
    return happen(() => surface.props.touchCallbacks[callback](event), ms);
  }
  await report("onTouchesDown", 1, 0);
  return {
    slide: (x) => ((point.x += x), report("onTouchesMove", 1, 0)),
    lift: (ms = PAUSE_MS) => report("onTouchesUp", 0, ms),
  };
}

/** Taps one of the Board's controls. */
export async function tap(name, { role, thenMs } = {}) {
  await (await fingerOn(name, { role })).lift(thenMs);
}

export async function holdGear(ms) {
  const finger = await fingerOn("Edit board");
  await wait(ms);
  await finger.lift();
}

export async function answerSum(error = 0) {
  const [a, b] = screen.getByText(/^\d \+ \d$/).props.children.split(" + ");
  await type("Answer", String(Number(a) + Number(b) + error));
  await press("Unlock");
}

export async function unlock() {
  await holdGear(2000);
  await answerSum();
}

export async function openCamera(photo) {
  phone().camera.sees = photo ?? (await aPhoto());
  await press("Take photo");
  await wait();
}

/** Spreads two fingers on the viewfinder, by each of these factors in turn. */
export async function pinch(...factors) {
  let surface = screen.getByTestId("camera-feed");
  while (!surface.props.pinchCallbacks) surface = surface.parent;
  for (const scaleChange of factors) {
    await happen(() => surface.props.pinchCallbacks.onUpdate({ scaleChange }));
  }
}

/** Answers the system's open permission prompt, which on Android counts as leaving the app. */
export async function answerPrompt(allowed) {
  await setAppState(Platform.OS === "android" ? "background" : "inactive");
  await wait(20_000);
  await happen(() => phone().prompts.at(-1)(allowed), 0);
  await setAppState("active");
}

export async function shootAndAccept(photo) {
  await openCamera(photo);
  await press("Shutter");
  await press("Use photo");
}

export async function choosePhoto(photo) {
  const bytes = photo ?? (await aPhoto());
  phone().picker.answer = async () => bytes;
  await press("Choose from library");
}

export async function startRecording(says) {
  phone().microphone.says = says;
  await fire(button(/^(Record|Re-record)$/), "press");
}

export async function record(says, ms = 1000) {
  await startRecording(says);
  await wait(ms);
  await press("Stop recording");
}
