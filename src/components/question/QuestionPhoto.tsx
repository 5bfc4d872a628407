import {useState} from 'react';
import {Image, StyleSheet} from 'react-native';
import {imageSource} from '../../api/client';
import {colors, radii} from '../../theme';

/** A phone's screenshot is about this tall; anything taller is fitted inside. */
const TALLEST = 9 / 20;

/** The whole photo, uncropped, at the card's width. */
const QuestionPhoto = ({path}: {path: string}) => {
  const [aspectRatio, setAspectRatio] = useState(4 / 3);
  return (
    <Image
      alt="The question's photo"
      source={imageSource(path)}
      resizeMode="contain"
      onLoad={({nativeEvent: {source}}) =>
        setAspectRatio(Math.max(TALLEST, source.width / source.height))
      }
      style={[styles.photo, {aspectRatio}]}
    />
  );
};

export default QuestionPhoto;

const styles = StyleSheet.create({
  photo: {
    width: '100%',
    borderRadius: radii.card,
    backgroundColor: colors.track,
  },
});
