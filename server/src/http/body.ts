import type {IncomingMessage} from 'node:http';
import {buffer} from 'node:stream/consumers';
import {ApiError, LIMITS} from '@running-q/contract';
import busboy from 'busboy';
import getRawBody, {type RawBodyError} from 'raw-body';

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

const readBytes = (
  request: IncomingMessage,
  limit: number,
  tooLarge: () => ApiError,
) =>
  getRawBody(request, {limit, length: request.headers['content-length']}).catch(
    (error: RawBodyError) => {
      throw error.type === 'entity.too.large' ? tooLarge() : incomplete();
    },
  );

const splitParts = (request: IncomingMessage, bytes: Buffer) =>
  new Promise<Map<string, Buffer | Promise<Buffer>>>((resolve, reject) => {
    const parts = new Map<string, Buffer | Promise<Buffer>>();
    busboy({
      headers: request.headers,
      limits: {parts: 4, fieldSize: LIMITS.jsonBytes + 1},
    })
      .on('field', (name, value) => parts.set(name, Buffer.from(value ?? '')))
      .on('file', (name, file) => {
        const content = buffer(file);
        content.catch(reject);
        parts.set(name, content);
      })
      .on('error', reject)
      .on('close', () => resolve(parts))
      .end(bytes);
  }).catch(() => {
    throw incomplete();
  });

const readUpload = async (request: IncomingMessage): Promise<RawBody> => {
  const parts = await splitParts(
    request,
    await readBytes(request, UPLOAD_BYTES, imageTooLarge),
  );
  const json = (await parts.get('data')) ?? NO_BODY.json;
  const image = (await parts.get('image')) ?? null;
  if (json.length > LIMITS.jsonBytes) {
    throw jsonTooLarge();
  }
  if (image && image.length > LIMITS.imageBytes) {
    throw imageTooLarge();
  }
  return {json, image};
};

export const isMultipart = (request: IncomingMessage) =>
  /^multipart\//i.test(request.headers['content-type'] ?? '');

export const readBody = async (
  request: IncomingMessage,
  isUpload: boolean,
): Promise<RawBody> =>
  isUpload
    ? readUpload(request)
    : {
        json: await readBytes(request, LIMITS.jsonBytes, jsonTooLarge),
        image: null,
      };
