import {crc32, deflateSync} from 'node:zlib';

const PNG_SIGNATURE = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]);
const BIT_DEPTH = 8;
const COLOR_TYPE_RGB = 2;
const FILTER_TYPE_NONE = 0;
const RGBA_CHANNEL_COUNT = 4;
const ALPHA_CHANNEL_INDEX = 3;

interface RgbaImage {
  width: number;
  height: number;
  pixels: Buffer;
}

function encodeUint32(value: number): Buffer {
  const buffer = Buffer.alloc(4);
  buffer.writeUInt32BE(value);
  return buffer;
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32(data.length), body, encodeUint32(crc32(body))]);
}

/** App Store Connect rejects an icon that has an alpha channel, and resvg writes only RGBA. */
export function encodeOpaquePng({width, height, pixels}: RgbaImage): Buffer {
  const rowLength = width * RGBA_CHANNEL_COUNT;
  const scanlines = Array.from({length: height}, (_, rowIndex) => {
    const rgbaRow = pixels.subarray(rowIndex * rowLength, (rowIndex + 1) * rowLength);
    const rgbRow = rgbaRow.filter((_byte, byteIndex) => byteIndex % RGBA_CHANNEL_COUNT !== ALPHA_CHANNEL_INDEX);
    return Buffer.concat([Buffer.of(FILTER_TYPE_NONE), rgbRow]);
  });
  const header = [encodeUint32(width), encodeUint32(height), Buffer.of(BIT_DEPTH, COLOR_TYPE_RGB, 0, 0, 0)];

  return Buffer.concat([
    PNG_SIGNATURE,
    encodeChunk('IHDR', Buffer.concat(header)),
    encodeChunk('IDAT', deflateSync(Buffer.concat(scanlines))),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}
