import {LIMITS, type Reading} from '@running-q/contract';
import pLimit from 'p-limit';
import sharp from 'sharp';

const THUMBNAIL_SIDE = 240;

// Only these three decoders ever see an upload.
sharp.block({operation: ['VipsForeignLoad']});
sharp.unblock({
  operation: [
    'VipsForeignLoadJpegBuffer',
    'VipsForeignLoadPngBuffer',
    'VipsForeignLoadWebpBuffer',
  ],
});
sharp.cache(false);

// One image at a time bounds the memory, and leaves threads for files and passwords.
const inTurn = pLimit(1);

/** Turns an upload upright, scales it down and drops its metadata, location included. */
export const toCleanJpeg = (upload: Buffer): Promise<Reading<Buffer>> =>
  inTurn(async () => {
    const image = sharp(upload, {
      autoOrient: true,
      failOn: 'error',
      limitInputPixels: false,
    });
    const {width, height} = await image.metadata();
    if (width * height > LIMITS.imagePixels) {
      return {
        problem: `An image can have at most ${LIMITS.imagePixels / 1e6} megapixels.`,
      };
    }
    const value = await image
      .resize(LIMITS.imageSide, LIMITS.imageSide, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .flatten({background: 'white'})
      .jpeg({quality: 82})
      .toBuffer();
    return {value};
  }).catch(() => ({
    problem: "That image can't be read. Use a JPEG, PNG or WebP.",
  }));

export const toThumbnail = (jpeg: Buffer): Promise<Buffer> =>
  inTurn(() =>
    sharp(jpeg)
      .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, {
        fit: 'outside',
        withoutEnlargement: true,
      })
      .jpeg({quality: 75})
      .toBuffer(),
  );
