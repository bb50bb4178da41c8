import { NativeModules } from 'react-native';

const DEVELOPMENT_API_PORT = 8000;

const getMetroHostname = () => {
  const { scriptURL } = NativeModules.SourceCode.getConstants();
  return scriptURL.match(/^https?:\/\/([^:/]+)/)?.[1] ?? 'localhost';
};

/**
 * A debug build calls the machine that runs Metro. For a release,
 * babel.config.js checks KARATLINE_API_URL and inlines it.
 */
export const getApiUrl = () =>
  __DEV__
    ? `http://${getMetroHostname()}:${DEVELOPMENT_API_PORT}`
    : process.env.KARATLINE_API_URL.replace(/\/$/, '');
