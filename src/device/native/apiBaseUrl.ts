import {NativeModules} from 'react-native';

const DEVELOPMENT_SERVER_PORT = 3000;

/**
 * Resolves the `KABIDHI_API_URL` build setting. Gradle and Xcode refuse a release build without
 * it; a debug build defaults to the development server on the host that serves the bundle.
 */
export function resolveApiBaseUrl(configuredUrl: string): string {
  if (configuredUrl) {
    return configuredUrl.replace(/\/+$/, '');
  }
  const bundleUrl: string = NativeModules.SourceCode.getConstants().scriptURL;
  const metroOrigin = /^http:\/\/[^:/]+/.exec(bundleUrl)?.[0];
  if (!metroOrigin) {
    throw new Error('KABIDHI_API_URL is required when Metro does not serve the bundle');
  }
  return `${metroOrigin}:${DEVELOPMENT_SERVER_PORT}`;
}
