import which from 'which';

export const findChromium = () =>
  which.sync(process.env.CHROMIUM ?? 'chromium');
