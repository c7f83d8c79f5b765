// The real gesture handler, with the callbacks of touches and pinches left where a finger finds them.
import { View } from "react-native";

const real = jest.requireActual("react-native-gesture-handler");
const configs = new WeakMap();
const pinches = new WeakMap();

function useManualGesture(config) {
  const gesture = real.useManualGesture(config);
  configs.set(gesture, config);
  return gesture;
}

function usePinchGesture(config) {
  const gesture = real.usePinchGesture(config);
  pinches.set(gesture, { ...config });
  return gesture;
}

function GestureDetector(props) {
  const pinch = props.gesture.gestures?.find((part) => pinches.has(part));
  return (
    <View touchCallbacks={configs.get(props.gesture)} pinchCallbacks={pinches.get(pinch)}>
      <real.GestureDetector {...props} />
    </View>
  );
}

const GestureStateManager = { ...real.GestureStateManager, fail() {} };

const replaced = { useManualGesture, usePinchGesture, GestureDetector, GestureStateManager };

// Spreading would load every deprecated export.
export const gestureHandler = new Proxy({}, { get: (_, name) => replaced[name] ?? real[name] });
