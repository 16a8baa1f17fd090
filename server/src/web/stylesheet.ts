import {createHash} from 'node:crypto';

export interface Stylesheet {
  css: string;
  /** Allows this inline stylesheet, same-origin images and forms, and nothing else. */
  contentSecurityPolicy: string;
}

export function createStylesheet(...sources: string[]): Stylesheet {
  const css = sources
    .join('')
    .replace(/\s+/g, ' ')
    .replace(/ ?([{};]) ?/g, '$1')
    .replace(/([:,]) /g, '$1');
  const hash = createHash('sha256').update(css).digest('base64');
  const directives = [
    "default-src 'none'",
    `style-src 'sha256-${hash}'`,
    "img-src 'self' data:",
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ];
  return {css, contentSecurityPolicy: directives.join('; ')};
}
