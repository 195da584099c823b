import type { VideoPlayer, VideoSourceObject } from 'expo-video';
import { EventEmitter } from 'node:events';

/** An expo-video player with the behavior of the iOS implementation. Tests drive its clock. */
export class FakeVideoPlayer {
  source: VideoSourceObject | null = null;
  /** `replaceAsync` rejects these, as it does for a slow-motion asset. */
  rejectedUris: string[] = [];
  /** False leaves each new source buffering until `emitStatus('readyToPlay')`. */
  loadsImmediately = true;
  playing = false;
  muted = false;
  currentTime = 0;
  duration = 20;
  timeUpdateEventInterval = 0;
  audioMixingMode = 'doNotMix';
  videoTrack: { frameRate: number } | null = null;
  private rate = 1;
  private readonly emitter = new EventEmitter();

  get playbackRate() {
    return this.rate;
  }

  set playbackRate(rate) {
    this.rate = rate;
    this.playing = true;
  }

  play() {
    this.playing = true;
  }

  pause() {
    this.playing = false;
  }

  async replaceAsync(source: VideoSourceObject) {
    if (this.rejectedUris.includes(source.uri ?? '')) throw new Error('Unsupported asset');
    this.source = source;
    this.currentTime = 0;
    this.emitStatus('loading');
    if (this.loadsImmediately) this.emitStatus('readyToPlay');
  }

  addListener(eventName: string, listener: () => void) {
    this.emitter.on(eventName, listener);
    return { remove: () => this.emitter.off(eventName, listener) };
  }

  emitStatus(status: 'loading' | 'readyToPlay') {
    this.emitter.emit('statusChange', { status });
  }

  emitError(message = 'Failed to load the player item') {
    this.emitter.emit('statusChange', { status: 'error', error: { message } });
  }

  emitTime(currentTime: number) {
    this.currentTime = currentTime;
    this.emitter.emit('timeUpdate', { currentTime });
  }

  emitEnd() {
    this.playing = false;
    this.emitter.emit('playToEnd');
  }

  asVideoPlayer() {
    return this as unknown as VideoPlayer;
  }
}
