import { NativeModules, Platform } from 'react-native';
import { getApiUrl } from '../../platform/apiUrl';
import { getDeviceName } from '../../platform/deviceName';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['http://192.168.1.20:8081/index.bundle', 'http://192.168.1.20:8000'],
  ['file:///app/main.jsbundle', 'http://localhost:8000'],
])('a debug build loaded from %s calls %s', (scriptURL, expected) => {
  jest
    .spyOn(NativeModules.SourceCode, 'getConstants')
    .mockReturnValue({ scriptURL });

  expect(getApiUrl()).toBe(expected);
});

test('a release build calls KARATLINE_API_URL', () => {
  jest.replaceProperty(global, '__DEV__', false);
  jest.replaceProperty(process, 'env', {
    KARATLINE_API_URL: 'https://api.example.com/',
  });

  expect(getApiUrl()).toBe('https://api.example.com');
});

test('names an Android phone by brand and model', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(Platform, 'constants', 'get')
    .mockReturnValue({ Brand: 'google', Model: 'Pixel 9' });

  expect(getDeviceName()).toBe('Google Pixel 9');
});

test('names an iPhone by its system version', () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue('18.2');

  expect(getDeviceName()).toBe('iPhone (iOS 18.2)');
});
