import { Platform } from "react-native";

import { Emitter } from "./emitter";
import { phone } from "./phone";

function clipAt(uri) {
  try {
    return JSON.parse(Buffer.from(phone().disk.get(uri)).toString());
  } catch {
    return null;
  }
}

/** Stays at a clip's end until it is rewound, and is freed only by `release`. */
export class AudioPlayer extends Emitter {
  playing = false;
  atEnd = false;
  wantsToPlay = false;
  error = null;

  constructor(source) {
    super();
    phone().running.players.add(this);
    phone().running.playersMade++;
    if (source) this.replace(source);
  }
  get currentStatus() {
    const { playing, error, clip } = this;
    return { playing, error, isLoaded: Boolean(clip), didJustFinish: false };
  }
  replace({ uri }) {
    const { wantsToPlay } = this;
    this.pause();
    this.clip = clipAt(uri);
    this.error = this.clip ? null : "The clip could not be loaded";
    this.atEnd = false;
    this.emit(this.currentStatus);
    if (wantsToPlay) this.play();
  }
  play() {
    this.wantsToPlay = true;
    if (!this.clip || this.atEnd || this.playing) return;
    this.playing = true;
    const { allowsRecording } = phone().audio.mode;
    phone().heard.push({ ...this.clip, at: Date.now(), allowsRecording });
    this.emit(this.currentStatus);
    this.ending = setTimeout(() => this.finish(), this.clip.durationMs);
  }
  finish() {
    this.playing = false;
    this.atEnd = true;
    this.wantsToPlay = Platform.OS === "android";
    if (phone().audio.finishEvents) this.emit({ ...this.currentStatus, didJustFinish: true });
  }
  pause() {
    clearTimeout(this.ending);
    this.wantsToPlay = false;
    if (!this.playing) return;
    this.playing = false;
    this.emit(this.currentStatus);
  }
  async seekTo() {
    this.atEnd = false;
    if (this.wantsToPlay) this.play();
  }
  release() {
    this.pause();
    this.listeners.clear();
    phone().running.players.delete(this);
  }
}
