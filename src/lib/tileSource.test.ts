import Constants from 'expo-constants';

import { configuredTileSource } from './tileSource';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

it('fills in the address from the app config', () => {
  Constants.expoConfig.extra = { tileUrlTemplate: 'https://maps.example/{z}/{y}/{x}?key=k' };

  expect(configuredTileSource().getTileUrl(9, 267, 181)).toBe(
    'https://maps.example/9/181/267?key=k',
  );
});

it('is absent from a build with no address', () => {
  Constants.expoConfig.extra = { tileUrlTemplate: '' };

  expect(configuredTileSource()).toBeNull();
});
