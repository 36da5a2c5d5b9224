import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { encodeFrames, FrameDecoder } from './frames';

fc.configureGlobal({ seed: 20270108, numRuns: 200 });

const anyPayload = fc.uint8Array({ minLength: 60, maxLength: 2000, size: 'max' });

function decodeFrames(frames, decoder = new FrameDecoder()) {
  return frames.map((frame) => decoder.decodeFrame(frame)).at(-1);
}

test('encodes the CRC-32 check value after the payload', () => {
  const [frame] = encodeFrames(new TextEncoder().encode('123456789'), 20);
  expect(Buffer.from(frame).toString('hex')).toBe('c03132333435363738392639f4cb');
});

test('restores any payload at any frame size', () => {
  fc.assert(
    fc.property(
      fc.uint8Array({ maxLength: 2000, size: 'max' }),
      fc.integer({ min: 20, max: 512 }),
      (payload, frameBytes) => {
        expect(decodeFrames(encodeFrames(payload, frameBytes))).toEqual(payload);
      },
    ),
  );
});

test('never exceeds the frame size', () => {
  fc.assert(
    fc.property(anyPayload, fc.integer({ min: 20, max: 512 }), (payload, frameBytes) => {
      expect(
        encodeFrames(payload, frameBytes).filter((frame) => frame.length > frameBytes),
      ).toEqual([]);
    }),
  );
});

test('reports any corrupt data byte as a checksum error', () => {
  fc.assert(
    fc.property(
      anyPayload,
      fc.nat(),
      fc.nat(),
      fc.integer({ min: 1, max: 255 }),
      (payload, frameIndex, byteIndex, mask) => {
        const frames = encodeFrames(payload, 20);
        const frame = frames[frameIndex % frames.length];
        frame[1 + (byteIndex % (frame.length - 1))] ^= mask;
        expect(() => decodeFrames(frames)).toThrow(/checksum does not match/);
      },
    ),
  );
});

test('reports any truncated frame', () => {
  fc.assert(
    fc.property(anyPayload, fc.nat(), fc.nat(), (payload, frameIndex, length) => {
      const frames = encodeFrames(payload, 20);
      const index = frameIndex % frames.length;
      expect(() =>
        decodeFrames(frames.with(index, frames[index].slice(0, length % frames[index].length))),
      ).toThrow(/checksum does not match|frame length/);
    }),
  );
});

test('names the expected sequence number after a missing frame', () => {
  expect(() => decodeFrames(encodeFrames(new Uint8Array(100), 20).toSpliced(1, 1))).toThrow(
    'frame sequence 2 arrived, expected 1',
  );
});

test('names the limit for an oversized frame', () => {
  expect(() => decodeFrames([new Uint8Array(612)])).toThrow(
    'frame length 612 is outside 2 to MAX_FRAME_BYTES (512)',
  );
});

test('decodes the message that follows an incomplete one', () => {
  const payload = Uint8Array.of(1, 2, 3);
  expect(
    decodeFrames([encodeFrames(new Uint8Array(100), 20)[0], ...encodeFrames(payload, 20)]),
  ).toEqual(payload);
});
