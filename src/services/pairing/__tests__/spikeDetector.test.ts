import { createSpikeDetector } from '@/src/services/pairing/spikeDetector';

const AT_REST = Array(50).fill(0);
const KNOCK = [2.5, -2.1, 0.8, -0.2];

/** Plays `accelerations` along the x-axis, with gravity along the y-axis. */
function countSpikes(accelerations, intervalMs = 10) {
  const detectSpike = createSpikeDetector();
  return accelerations.filter((x, index) =>
    detectSpike({ x, y: -1, z: 0, timestampMs: index * intervalMs }),
  ).length;
}

test('a knock and its vibration count as one spike', () => {
  expect(countSpikes([...AT_REST, ...KNOCK, ...AT_REST])).toBe(1);
});

test('two knocks half a second apart count as two spikes', () => {
  expect(countSpikes([...AT_REST, ...KNOCK, ...AT_REST, ...KNOCK])).toBe(2);
});

test('shaking at 3 g and 6 Hz has no spike', () => {
  const shake = Array.from(
    { length: 300 },
    (_, index) => 3 * Math.sin((2 * Math.PI * 6 * index) / 100),
  );
  expect(countSpikes(shake)).toBe(0);
});

test('a knock that rises over two samples at 200 Hz is a spike', () => {
  expect(countSpikes([...AT_REST, 1.2, 2.4, 1.2, 0], 5)).toBe(1);
});

test('a knock sampled at 50 Hz is a spike', () => {
  expect(countSpikes([...AT_REST, 2.5, 0], 20)).toBe(1);
});
