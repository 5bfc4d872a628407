export default {
  serverUrl: `${location.origin}/api`,
  googleWebClientId: '',
  googleIosClientId: '',
};
