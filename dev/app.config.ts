import path from 'node:path';

import { getConfig, type ConfigContext, type ExpoConfig } from 'expo/config';

/** The app's own configuration, served to a browser as well. */
export default function devConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { name, slug, scheme, userInterfaceStyle, extra } = getConfig(
    path.dirname(projectRoot),
  ).exp;
  return { name, slug, scheme, userInterfaceStyle, extra, platforms: ['ios', 'android', 'web'] };
}
