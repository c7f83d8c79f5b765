// expo-camera. It returns the sensor's whole picture, whatever the shape of the preview.
import { randomUUID } from "node:crypto";

import { useEffect, useEffectEvent, useImperativeHandle } from "react";
import { Platform, View } from "react-native";

import { placeFile } from "./fileSystem";
import { phone } from "./phone";

const permission = async () => ({ granted: phone().camera.allowed });

export const Camera = {
  getCameraPermissionsAsync: permission,
  requestCameraPermissionsAsync: permission,
};

async function takePictureAsync() {
  const { fault, sees } = phone().camera;
  if (fault === "captureHangs") return new Promise(() => {});
  if (fault === "captureEmpty") return undefined;
  return { uri: placeFile(`${phone().cache}Camera/${randomUUID()}.jpg`, sees) };
}

export function CameraView({ ref, onCameraReady, onMountError }) {
  useImperativeHandle(ref, () => ({
    takePictureAsync,
    getAvailableLensesAsync: async () => (phone().camera.fault === "absent" ? [] : ["wide"]),
  }));

  const open = useEffectEvent(() => {
    const { allowed, fault } = phone().camera;
    if (!allowed || fault === "stalled") return;
    // iOS reports ready even without a camera.
    if (fault === "absent" && Platform.OS === "android") onMountError({ message: "No camera" });
    else onCameraReady();
  });
  useEffect(() => {
    const opening = setTimeout(open, 10);
    return () => clearTimeout(opening);
  }, []);

  return <View testID="camera-feed" />;
}
