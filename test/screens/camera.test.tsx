import { launch, screen, setAppState, wait } from "../app";
import { filesUnder, lookAtPhotoIn } from "../board";
import { phone } from "../fakes/phone";
import { button, choosePhoto, openCamera, press, shootAndAccept } from "../hands";
import { blocks } from "../photos";

const PREVIEW = "Photo preview";

beforeEach(async () => {
  await launch();
  await press("Add first picture");
});

it("stores the square that the viewfinder showed, whatever shape the camera returns", async () => {
  const stripes = ["red", "green", "blue", "red"];
  await shootAndAccept(await blocks([stripes], 2400, 1200).jpeg().toBuffer());
  const wide = await lookAtPhotoIn(PREVIEW);
  expect(wide).toMatchObject({ width: 1024, height: 1024 });
  expect(wide.corners[0]).toEqual(["green", "blue"]);

  await shootAndAccept(
    await blocks(
      stripes.map((color) => [color]),
      300,
      600,
    )
      .jpeg()
      .toBuffer(),
  );
  const tall = await lookAtPhotoIn(PREVIEW);
  expect(tall).toMatchObject({ width: 300, height: 300 });
  expect(tall.corners.map(([left]) => left)).toEqual(["green", "blue"]);
});

it("drops a retaken photo, and stores the next one as it was rotated", async () => {
  await openCamera();
  await press("Shutter");
  await press("Retake");
  expect(filesUnder(phone().cache)).toEqual([]);
  await wait();
  await press("Shutter");
  await press("Rotate");
  await press("Use photo");
  expect((await lookAtPhotoIn(PREVIEW)).corners[0]).toEqual(["blue", "red"]);
});

it("explains a denied camera, and starts once it is allowed in Settings", async () => {
  phone().camera.allowed = false;
  await openCamera();
  expect(screen.getByText("The camera is not allowed")).toBeOnTheScreen();
  expect(screen.queryByTestId("camera-feed")).toBeNull();

  await press("Open Settings");
  await setAppState("background");
  phone().camera.allowed = true;
  await setAppState("active");
  await wait();
  expect(button("Shutter")).toBeEnabled();
});

it("offers the library where there is no camera", async () => {
  phone().camera.fault = "absent";
  await openCamera();
  expect(screen.getByText("No camera was found")).toBeOnTheScreen();
  expect(button("Shutter")).toBeDisabled();
  await choosePhoto();
  expect((await lookAtPhotoIn(PREVIEW)).width).toBe(400);
});

it("gives up on a camera that never starts, and tries again", async () => {
  phone().camera.fault = "stalled";
  await openCamera();
  await wait(8000);
  expect(screen.getByText("The camera did not start")).toBeOnTheScreen();
  phone().camera.fault = null;
  await press("Try again");
  expect(button("Shutter")).toBeEnabled();
});

it.each([
  ["hangs", "captureHangs"],
  ["returns nothing", "captureEmpty"],
])("says so when a capture %s, and takes the next", async (_, fault) => {
  phone().camera.fault = fault;
  await openCamera();
  await press("Shutter");
  await wait(8000);
  expect(screen.getByText("The photo was not taken")).toBeOnTheScreen();
  phone().camera.fault = null;
  await press("Try again");
  await press("Shutter");
  expect(button("Use photo")).toBeEnabled();
});
