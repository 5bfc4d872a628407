import sampleTrack from '../sample/track.png';

const chooseFile = () =>
  new Promise<Blob | null>(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
    });
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });

/** What the native picker does: at most 1,600 px, as JPEG. */
const compress = async (original: Blob) => {
  const image = Object.assign(new Image(), {
    src: URL.createObjectURL(original),
  });
  await image.decode().finally(() => URL.revokeObjectURL(image.src));
  const scale = Math.min(1, 1600 / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({type: 'image/jpeg', quality: 0.8});
};

/** The library is the computer's file chooser. The camera always sees the same sample picture. */
export const choosePhoto = async (source: 'camera' | 'library') => {
  const original =
    source === 'camera'
      ? await (await fetch(sampleTrack)).blob()
      : await chooseFile();
  return original && compress(original);
};
