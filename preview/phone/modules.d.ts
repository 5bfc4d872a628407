declare module 'react-native-web' {
  export * from 'react-native';
}

declare module '*.css';

declare module '*.png' {
  const url: string;
  export default url;
}
