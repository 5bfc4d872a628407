import {useEffect, useState} from 'react';
import {deletePhoto, type Photo} from '../../device/photos';

/** Holds a picked photo, and deletes its files once it is replaced, cleared or left behind. */
export const usePhoto = () => {
  const [photo, setPhoto] = useState<Photo | null>(null);
  useEffect(
    () => () => {
      if (photo) {
        deletePhoto(photo);
      }
    },
    [photo],
  );
  return [photo, setPhoto] as const;
};
