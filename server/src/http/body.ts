import type {IncomingMessage} from 'node:http';
import {ApiError, LIMITS} from '@running-q/contract';
import busboy from 'busboy';
import {BodyMemory} from './bodyMemory';

/** A request's bytes, within the limits but not yet understood. */
export type RawBody = {json: Buffer; image: Buffer | null};

export const NO_BODY: RawBody = {json: Buffer.alloc(0), image: null};

const MULTIPART_FRAMING_BYTES = 16 * 1024;
const UPLOAD_BYTES =
  LIMITS.imageBytes + LIMITS.jsonBytes + MULTIPART_FRAMING_BYTES;

const jsonTooLarge = () =>
  new ApiError(
    'too_large',
    `A request can have at most ${LIMITS.jsonBytes / 1024} KB of text.`,
  );
const imageTooLarge = () =>
  new ApiError(
    'too_large',
    `An image can have at most ${LIMITS.imageBytes / 1024 / 1024} MB.`,
  );
const incomplete = () =>
  ApiError.invalid({
    request: "The request didn't arrive whole. Please send it again.",
  });

const readBytes = async (
  request: IncomingMessage,
  memory: BodyMemory,
  limit: number,
  tooLarge: () => ApiError,
) => {
  if (Number(request.headers['content-length']) > limit) {
    throw tooLarge();
  }
  const chunks: Buffer[] = [];
  try {
    // The connection has to outlive a refusal, in order to carry it.
    for await (const chunk of request.iterator({destroyOnReturn: false})) {
      if (memory.take(chunk.length) > limit) {
        throw tooLarge();
      }
      chunks.push(chunk);
    }
  } catch (error) {
    throw error instanceof ApiError ? error : incomplete();
  }
  return Buffer.concat(chunks);
};

const splitParts = (request: IncomingMessage, bytes: Buffer) =>
  new Promise<Map<string, Buffer[]>>((resolve, reject) => {
    const parts = new Map<string, Buffer[]>();
    busboy({
      headers: request.headers,
      limits: {parts: 4, fieldSize: LIMITS.jsonBytes + 1},
    })
      .on('field', (name, value) => parts.set(name, [Buffer.from(value ?? '')]))
      .on('file', (name, file) => {
        const chunks: Buffer[] = [];
        parts.set(name, chunks);
        file.on('data', chunk => chunks.push(chunk)).on('error', reject);
      })
      .on('error', reject)
      .on('close', () => resolve(parts))
      .end(bytes);
  }).catch(() => {
    throw incomplete();
  });

const readUpload = async (
  request: IncomingMessage,
  memory: BodyMemory,
): Promise<RawBody> => {
  const parts = await splitParts(
    request,
    await readBytes(request, memory, UPLOAD_BYTES, imageTooLarge),
  );
  const json = Buffer.concat(parts.get('data') ?? []);
  const imageChunks = parts.get('image');
  const image = imageChunks ? Buffer.concat(imageChunks) : null;
  if (json.length > LIMITS.jsonBytes) {
    throw jsonTooLarge();
  }
  if (image && image.length > LIMITS.imageBytes) {
    throw imageTooLarge();
  }
  return {json, image};
};

const readJson = async (
  request: IncomingMessage,
  memory: BodyMemory,
): Promise<RawBody> => ({
  json: await readBytes(request, memory, LIMITS.jsonBytes, jsonTooLarge),
  image: null,
});

export const isMultipart = (request: IncomingMessage) =>
  /^multipart\//i.test(request.headers['content-type'] ?? '');

/** Reads the body. Its bytes count against the memory for bodies until `digest` is done with them. */
export const withBody = async <Result>(
  request: IncomingMessage,
  isUpload: boolean,
  digest: (raw: RawBody) => Promise<Result>,
): Promise<Result> => {
  const memory = new BodyMemory();
  try {
    return await digest(
      await (isUpload ? readUpload : readJson)(request, memory),
    );
  } finally {
    memory.release();
  }
};
