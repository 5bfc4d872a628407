declare module '*.png' {
  const image: import('react-native').ImageRequireSource;
  export default image;
}

declare module 'react-native-vector-icons/lib/create-icon-set' {
  export {createIconSet as default} from 'react-native-vector-icons';
}
