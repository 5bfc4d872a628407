import {useCallback} from 'react';

/** The image's address lives exactly as long as the element. */
const BlobImage = ({blob, alt}: {blob: Blob; alt: string}) => {
  const show = useCallback(
    (image: HTMLImageElement) => {
      const url = URL.createObjectURL(blob);
      image.src = url;
      return () => URL.revokeObjectURL(url);
    },
    [blob],
  );
  return <img ref={show} alt={alt} draggable={false} />;
};

export default BlobImage;
