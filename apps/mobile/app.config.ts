import type { ConfigContext } from 'expo/config';

/** Stops a release build whose server address would send passwords and tokens unencrypted. */
export default function checkConfig({ config }: ConfigContext): ConfigContext['config'] {
  const apiUrl = String(process.env.EXPO_PUBLIC_API_URL);
  if (process.env.NODE_ENV === 'production' && !apiUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL (${apiUrl}) must start with https:// in a release build`);
  }
  return config;
}
