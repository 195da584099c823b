const QUICKTIME_EPOCH_OFFSET_SEC = 2_082_844_800;

function encodeUint32(value: number) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

export function buildBox(type: string, ...contents: (Buffer | string)[]) {
  const payload = Buffer.concat(contents.map((part) => Buffer.from(part)));
  return Buffer.concat([encodeUint32(payload.length + 8), Buffer.from(type), payload]);
}

export function buildMovieHeader(createdAt: string | null, { is64Bit = false } = {}) {
  const seconds = createdAt ? Date.parse(createdAt) / 1000 + QUICKTIME_EPOCH_OFFSET_SEC : 0;
  const version = Buffer.from([Number(is64Bit), 0, 0, 0]);
  return buildBox(
    'mvhd',
    version,
    Buffer.alloc(is64Bit ? 4 : 0),
    encodeUint32(seconds),
    Buffer.alloc(92),
  );
}

export function buildAppleMetadata(valuesByName: Record<string, string>) {
  const keys = Object.keys(valuesByName).map((name) =>
    buildBox('mdta', `com.apple.quicktime.${name}`),
  );
  const items = Object.values(valuesByName).map((value, index) =>
    buildBox(String.fromCharCode(0, 0, 0, index + 1), buildBox('data', Buffer.alloc(8), value)),
  );
  return buildBox(
    'meta',
    buildBox('keys', encodeUint32(0), encodeUint32(keys.length), ...keys),
    buildBox('ilst', ...items),
  );
}

/** Puts the movie box after the media data, as phone cameras do. */
export function buildMovieFile(...movieBoxes: Buffer[]) {
  return Buffer.concat([
    buildBox('ftyp', 'qt  '),
    buildBox('mdat', Buffer.alloc(100_000)),
    buildBox('moov', ...movieBoxes),
  ]);
}
