import type {ComponentChildren} from 'preact';
import {renderToString} from 'preact-render-to-string';
import type {Language} from '../../lib/language.ts';
import type {Stylesheet} from '../stylesheet.ts';
import {Logo} from './Logo.tsx';

const FAVICON_URL = `data:image/svg+xml;base64,${btoa(renderToString(<Logo />))}`;

interface Props {
  language: Language;
  title: string;
  stylesheet: Stylesheet;
  isIndexed?: boolean;
  head?: ComponentChildren;
  children: ComponentChildren;
}

export function Document({language, title, stylesheet, isIndexed, head, children}: Props) {
  return (
    <html lang={language}>
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        {!isIndexed && <meta name="robots" content="noindex" />}
        <title>{`${title} · Kabidhi`}</title>
        <link rel="icon" href={FAVICON_URL} />
        {head}
        <style dangerouslySetInnerHTML={{__html: stylesheet.css}} />
      </head>
      <body>{children}</body>
    </html>
  );
}
