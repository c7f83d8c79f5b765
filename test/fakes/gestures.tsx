// The real gesture handler, with each manual gesture's callbacks left where a finger finds them.
import { View } from "react-native";

const real = jest.requireActual("react-native-gesture-handler");
const configs = new WeakMap();

function useManualGesture(config) {
  const gesture = real.useManualGesture(config);
  configs.set(gesture, config);
  return gesture;
}

function GestureDetector(props) {
  return (
    <View touchCallbacks={configs.get(props.gesture)}>
      <real.GestureDetector {...props} />
    </View>
  );
}

const GestureStateManager = { ...real.GestureStateManager, fail() {} };

const replaced = { useManualGesture, GestureDetector, GestureStateManager };

// Spreading would load every deprecated export.
export const gestureHandler = new Proxy({}, { get: (_, name) => replaced[name] ?? real[name] });
