import type {Config} from '../config.ts';

export function getParcelUrl(config: Config, code: string): string {
  return `${config.PUBLIC_URL}/p/${code}`;
}

export function getSellerUrl(config: Config, handle: string): string {
  return `${config.PUBLIC_URL}/s/${handle}`;
}
