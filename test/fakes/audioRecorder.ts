import { randomUUID } from "node:crypto";

import { Platform } from "react-native";

import { Emitter } from "./emitter";
import { placeFile } from "./fileSystem";
import { phone } from "./phone";

/** Reports success whatever became of its file, and a duration of 0 once it has stopped. */
export class AudioRecorder extends Emitter {
  uri = null;
  isRecording = false;
  pausedAt = null;

  constructor(format) {
    super();
    phone().microphone.formats.push(format);
    phone().running.recorders.add(this);
  }
  async prepareToRecordAsync() {
    const { startMs, fault } = phone().microphone;
    if (startMs) await new Promise((resolve) => setTimeout(resolve, startMs));
    if (fault === "busy" || this.uri) throw new Error("Failed to prepare the recorder");
    this.uri = `${phone().cache}Audio/${randomUUID()}.m4a`;
  }
  record({ forDuration }) {
    if (!this.uri) return;
    if (Platform.OS === "ios" && !phone().audio.mode.allowsRecording) {
      throw new Error("Recording is not allowed in this audio mode");
    }
    this.isRecording = true;
    this.startedAt = Date.now();
    // A real recorder overshoots its limit a little.
    this.limit = setTimeout(() => this.stop(), forDuration * 1000 + 40);
  }
  getStatus() {
    const durationMillis = this.startedAt ? (this.pausedAt ?? Date.now()) - this.startedAt : 0;
    return { isRecording: this.isRecording, durationMillis };
  }
  /** What the system does for a call. It sends no event. */
  pause() {
    this.isRecording = false;
    this.pausedAt = Date.now();
  }
  async stop() {
    if (!this.startedAt) return;
    clearTimeout(this.limit);
    const { says, fault } = phone().microphone;
    const clip = JSON.stringify({ says, durationMs: this.getStatus().durationMillis });
    const content = { empty: "", garbled: "ftyp" }[fault] ?? clip;
    if (fault !== "missing" && !phone().diskFull) placeFile(this.uri, Buffer.from(content));
    this.isRecording = false;
    this.startedAt = null;
    this.emit({ isFinished: true, hasError: fault === "false alarm", url: this.uri });
  }
  release() {
    clearTimeout(this.limit);
    phone().running.recorders.delete(this);
  }
}
