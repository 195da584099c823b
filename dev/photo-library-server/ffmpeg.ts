import { Semaphore } from 'async-mutex';
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import type { MediaFile } from '@/dev/photo-library-server/mediaFile';
import {
  parseTaggedRecordingTime,
  readAvchdRecordingTime,
} from '@/dev/photo-library-server/recordingTime';

export interface VideoProbe extends Pick<
  MediaFile,
  'durationSec' | 'width' | 'height' | 'recordedAtMs'
> {
  isHdr: boolean;
  isPlayableInBrowser: boolean;
}

interface FfprobeOutput {
  streams?: {
    codec_name?: string;
    pix_fmt?: string;
    color_transfer?: string;
    width: number;
    height: number;
    side_data_list?: { rotation?: number }[];
  }[];
  format?: { format_name: string; duration?: string; tags?: Record<string, string> };
  packets?: { pts_time: string }[];
}

const HDR_TRANSFERS = ['arib-std-b67', 'smpte2084'];
const TONE_MAP_FILTER =
  'zscale=t=linear:npl=203,format=gbrpf32le,zscale=p=bt709,tonemap=mobius:desat=0,zscale=t=bt709:m=bt709:r=tv';
/** A text playlist with a video's extension would otherwise make ffmpeg read other files. */
const INPUT_OPTIONS = ['-v', 'error', '-format_whitelist', 'mov,matroska,avi,mpegts'];

const processSemaphore = new Semaphore(4);

async function runProgram(program: string, args: string[]): Promise<string> {
  const { stdout } = await processSemaphore.runExclusive(() =>
    promisify(execFile)(program, [...INPUT_OPTIONS, ...args], { maxBuffer: 64 * 1024 ** 2 }),
  );
  return stdout;
}

async function runFfprobe(filePath: string, args: string[]): Promise<FfprobeOutput> {
  try {
    return JSON.parse(
      await runProgram('ffprobe', ['-of', 'json', '-select_streams', 'v:0', ...args, filePath]),
    );
  } catch (error) {
    // Exit code 1 means that the input is not a video; anything else is a fault of the machine.
    if ((error as { code?: unknown }).code === 1) return {};
    throw error;
  }
}

/** A WebM file recorded by a browser declares no duration. */
async function readLastPacketTime(filePath: string): Promise<string> {
  const { packets } = await runFfprobe(filePath, ['-show_entries', 'packet=pts_time']);
  return packets?.at(-1)?.pts_time ?? '0';
}

/** Returns null when `filePath` has no decodable video stream. */
export async function probeVideo(filePath: string): Promise<VideoProbe | null> {
  const { streams, format } = await runFfprobe(filePath, ['-show_streams', '-show_format']);
  const stream = streams?.[0];
  if (!stream?.pix_fmt || !format) return null;

  const rotation = stream.side_data_list?.find((data) => data.rotation)?.rotation ?? 0;
  const isQuarterTurn = Math.abs(rotation) % 180 === 90;
  return {
    durationSec: Number(format.duration ?? (await readLastPacketTime(filePath))),
    width: isQuarterTurn ? stream.height : stream.width,
    height: isQuarterTurn ? stream.width : stream.height,
    recordedAtMs:
      parseTaggedRecordingTime(format.tags ?? {}) ?? (await readAvchdRecordingTime(filePath)),
    isHdr: HDR_TRANSFERS.includes(stream.color_transfer ?? ''),
    isPlayableInBrowser:
      format.format_name.includes('mp4') &&
      stream.codec_name === 'h264' &&
      stream.pix_fmt === 'yuv420p',
  };
}

function buildVideoFilter({ width, height, isHdr }: VideoProbe, maxSidePx: number): string {
  const scale = Math.min(1, maxSidePx / Math.max(width, height));
  const evenWidth = 2 * Math.round((width * scale) / 2);
  return [`scale=${evenWidth}:-2`, ...(isHdr ? [TONE_MAP_FILTER] : [])].join(',');
}

export async function renderFrame(
  input: { filePath: string; probe: VideoProbe; timeSec: number },
  outputPath: string,
): Promise<void> {
  // ffmpeg writes nothing when it seeks past the last frame.
  const timeSec = Math.max(0, Math.min(input.timeSec, input.probe.durationSec - 0.6));
  await runProgram('ffmpeg', [
    ...['-ss', timeSec.toFixed(3), '-i', input.filePath],
    ...['-vf', buildVideoFilter(input.probe, 640), '-frames:v', '1', '-q:v', '4', outputPath],
  ]);
}

/** Chromium plays HEVC without a picture, and older codecs not at all. */
export async function transcodeToH264(
  input: { filePath: string; probe: VideoProbe },
  outputPath: string,
): Promise<void> {
  await runProgram('ffmpeg', [
    ...['-i', input.filePath, '-map', '0:v:0', '-map', '0:a:0?'],
    ...['-vf', buildVideoFilter(input.probe, 1280), '-fpsmax', '60', '-pix_fmt', 'yuv420p'],
    ...['-c:v', 'libx264', '-preset', 'ultrafast', '-g', '15', '-c:a', 'aac', '-ar', '44100'],
    ...['-movflags', '+faststart', outputPath],
  ]);
}
