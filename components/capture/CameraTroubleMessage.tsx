import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { Message } from "@/components/ui/Message";
import { visitSystemSettings } from "@/stores/access";

import type { CameraStage, CameraTrouble } from "./useCamera";

const EXPLANATIONS: Record<CameraTrouble, { title: string; text: string }> = {
  denied: {
    title: "The camera is not allowed",
    text: "Allow Picture Board to use it in Settings, or choose a photo from your library.",
  },
  absent: {
    title: "No camera was found",
    text: "Flip to the other camera, or choose a photo from your library.",
  },
  stalled: {
    title: "The camera did not start",
    text: "Close any other app that is using it and try again, or choose a photo from your library.",
  },
  captureFailed: {
    title: "The photo was not taken",
    text: "Check that the device has free space and try again, or choose a photo from your library.",
  },
};

export function isTrouble(stage: CameraStage): stage is CameraTrouble {
  return stage in EXPLANATIONS;
}

export function CameraTroubleMessage({
  trouble,
  onRetry,
}: {
  trouble: CameraTrouble;
  onRetry(): void;
}): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Message alert onDark icon="camera-outline" {...EXPLANATIONS[trouble]}>
        {trouble === "denied" ? (
          <Button title="Open Settings" tone="action" onPress={visitSystemSettings} />
        ) : (
          <Button title="Try again" tone="action" onPress={onRetry} />
        )}
      </Message>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
