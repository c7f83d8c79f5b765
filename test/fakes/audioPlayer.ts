import { Platform } from "react-native";

import { Emitter } from "./emitter";
import { phone } from "./phone";

const onIOS = Platform.OS === "ios";
/** A player's clock can stop a little short of the clip's length. */
const SHORTFALL_MS = 20;

function clipAt(uri) {
  try {
    return JSON.parse(Buffer.from(phone().disk.get(uri)).toString());
  } catch {
    return phone().clips.get(uri) ?? null;
  }
}

/** Stays at a clip's end until it is rewound, and is freed only by `release`. */
export class AudioPlayer extends Emitter {
  playing = false;
  atEnd = false;
  wantsToPlay = false;
  muted = false;
  error = null;
  positionMs = 0;

  constructor(source) {
    super();
    phone().running.players.add(this);
    phone().running.playersMade++;
    if (source) this.replace(source);
  }
  get currentStatus() {
    const { playing, error, clip } = this;
    return {
      playing,
      error,
      isLoaded: Boolean(clip),
      isBuffering: false,
      didJustFinish: false,
      playbackState: onIOS ? "readyToPlay" : this.atEnd ? "ended" : "ready",
      currentTime: (playing ? Date.now() - this.zeroAt : this.positionMs) / 1000,
      duration: (clip?.durationMs ?? 0) / 1000,
    };
  }
  replace({ uri }) {
    const { wantsToPlay } = this;
    this.pause();
    this.clip = clipAt(uri);
    this.error = this.clip ? null : "The clip could not be loaded";
    this.atEnd = false;
    this.positionMs = 0;
    this.emit(this.currentStatus);
    if (wantsToPlay) this.play();
  }
  play() {
    this.wantsToPlay = true;
    if (!this.clip || this.atEnd || this.playing || phone().audio.inCall) return;
    this.playing = true;
    this.zeroAt = Date.now() - this.positionMs;
    const { allowsRecording } = phone().audio.mode;
    if (!this.muted) phone().heard.push({ ...this.clip, at: Date.now(), allowsRecording });
    this.emit(this.currentStatus);
    this.ending = setTimeout(() => this.finish(), this.clip.durationMs - this.positionMs);
  }
  finish() {
    this.playing = false;
    this.atEnd = true;
    this.positionMs = this.clip.durationMs - SHORTFALL_MS;
    this.wantsToPlay = !onIOS;
    if (!phone().audio.finishEvents) return;
    // A periodic update can get in first, and it looks like a pause.
    this.emit(this.currentStatus);
    this.emit({ ...this.currentStatus, didJustFinish: true });
  }
  pause({ reported = true } = {}) {
    clearTimeout(this.ending);
    this.wantsToPlay = false;
    if (!this.playing) return;
    this.playing = false;
    this.positionMs = Date.now() - this.zeroAt;
    if (reported) this.emit(this.currentStatus);
  }
  async seekTo() {
    this.atEnd = false;
    this.positionMs = 0;
    if (this.wantsToPlay) this.play();
  }
  release() {
    this.pause();
    this.listeners.clear();
    phone().running.players.delete(this);
  }
}
