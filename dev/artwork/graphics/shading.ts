import { FRAME_HEIGHT, FRAME_WIDTH } from './camera';
import { BLACK, getChannel, mixColors, multiplyColors, type Color } from './color';
import { getSmoothstep } from './interpolation';
import { BUFFER_WIDTH, EMPTY_DEPTH, SUPERSAMPLING, type GeometryBuffer } from './rasterizer';

export type Lighting = { light: Color; shade: Color; accent: Color };

const SAMPLE_OFFSETS = [0, 1, BUFFER_WIDTH, BUFFER_WIDTH + 1];
const CONTOUR_OFFSET = 2;
const CONTACT_SHADOW_OFFSET = 7 - 12 * BUFFER_WIDTH;
const KEY_RIM_OFFSET = 5 - 3 * BUFFER_WIDTH;

/** Positive when the sample at `index + offset` is nearer to the camera than the one at `index`. */
function getDepthDelta({ depths }: GeometryBuffer, index: number, offset: number): number {
  return (depths[index] ?? EMPTY_DEPTH) - (depths[index + offset] ?? EMPTY_DEPTH);
}

function getContourStrength(buffer: GeometryBuffer, index: number): number {
  const depthDelta = Math.max(
    getDepthDelta(buffer, index, CONTOUR_OFFSET),
    getDepthDelta(buffer, index, -CONTOUR_OFFSET),
    getDepthDelta(buffer, index, CONTOUR_OFFSET * BUFFER_WIDTH),
    getDepthDelta(buffer, index, -CONTOUR_OFFSET * BUFFER_WIDTH),
  );
  return getSmoothstep(0.02, 0.06, depthDelta);
}

/** Cel shading: a shadow tone, a lit tone and a highlight, plus rim lights and contour lines. */
function shadeSample(buffer: GeometryBuffer, index: number, lighting: Lighting): Color {
  const base = buffer.colors[index] ?? BLACK;
  const x = buffer.normals[index * 3] ?? 0;
  const y = buffer.normals[index * 3 + 1] ?? 0;
  const z = buffer.normals[index * 3 + 2] ?? 0;
  const length = Math.sqrt(x * x + y * y + z * z) || 1;
  const diffuse = (0.58 * x + 0.55 * y + 0.6 * z) / length;
  const occluderDistance = getDepthDelta(buffer, index, CONTACT_SHADOW_OFFSET);
  const exposure = occluderDistance < 0.3 ? 1 - getSmoothstep(0.03, 0.045, occluderDistance) : 1;
  const isRim = getDepthDelta(buffer, index, KEY_RIM_OFFSET) < -0.3;

  const illumination =
    0.62 * getSmoothstep(0.3, 0.38, diffuse) * exposure + 0.38 * getSmoothstep(-0.5, 0.8, diffuse);
  let color = mixColors(multiplyColors(base, lighting.shade), base, illumination);
  if (diffuse > 0.84)
    color = mixColors(color, lighting.light, 0.14 * getSmoothstep(0.84, 0.89, diffuse) * exposure);
  if (x < -0.7)
    color = mixColors(color, lighting.accent, 0.3 * getSmoothstep(0.84, 0.95, -x / length));
  if (isRim) color = mixColors(color, lighting.light, 0.6);
  const contour = getContourStrength(buffer, index);
  return contour > 0 ? mixColors(color, BLACK, 0.42 * contour) : color;
}

/** Shades `buffer` and composites it, antialiased, over the opaque RGBA frame in `pixels`. */
export function compositeBuffer(
  pixels: Uint8ClampedArray,
  buffer: GeometryBuffer,
  lighting: Lighting,
): void {
  for (let y = 0; y < FRAME_HEIGHT; y++) {
    for (let x = 0; x < FRAME_WIDTH; x++) {
      const firstIndex = (y * BUFFER_WIDTH + x) * SUPERSAMPLING;
      let average = BLACK;
      let sampleCount = 0;
      for (const offset of SAMPLE_OFFSETS) {
        if (buffer.depths[firstIndex + offset] === EMPTY_DEPTH) continue;
        sampleCount += 1;
        average = mixColors(
          average,
          shadeSample(buffer, firstIndex + offset, lighting),
          1 / sampleCount,
        );
      }
      if (sampleCount === 0) continue;
      const coverage = sampleCount / SAMPLE_OFFSETS.length;
      for (let channel = 0; channel < 3; channel++) {
        const index = (y * FRAME_WIDTH + x) * 4 + channel;
        pixels[index] =
          getChannel(average, channel) * coverage + (pixels[index] ?? 0) * (1 - coverage);
      }
    }
  }
}
