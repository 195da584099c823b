/** Acceleration in g, gravity included. */
export interface AccelerometerSample {
  x: number;
  y: number;
  z: number;
  /** Monotonic, with an arbitrary origin: only differences are meaningful. */
  timestampMs: number;
}

export interface MotionSensor {
  isAvailable(): Promise<boolean>;
  /** Delivers 100 to 200 samples per second. */
  subscribe(listener: (sample: AccelerometerSample) => void): () => void;
}
