import { type ConfigContext, type ExpoConfig, getConfig } from 'expo/config';
import path from 'node:path';

/** Expo Go and the browser have no native build, so only the runtime settings carry over. */
export default function createConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { exp } = getConfig(path.dirname(projectRoot), { skipPlugins: true });
  const { name, slug, version, scheme, orientation, userInterfaceStyle } = exp;
  return {
    name,
    slug: `${slug}-dev`,
    version,
    scheme,
    orientation,
    userInterfaceStyle,
    platforms: ['ios', 'android', 'web'],
  };
}
