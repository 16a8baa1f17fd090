import type {ComponentChildren} from 'preact';
import type {Language} from '../../lib/language.ts';
import {Document} from '../components/Document.tsx';
import {Logo} from '../components/Logo.tsx';
import type {Stylesheet} from '../stylesheet.ts';
import {publicTexts} from '../texts/publicTexts.ts';
import {publicStylesheet} from './publicStylesheet.ts';

interface Props {
  language: Language;
  title: string;
  stylesheet?: Stylesheet;
  isIndexed?: boolean;
  head?: ComponentChildren;
  children: ComponentChildren;
}

export function PublicLayout({
  language,
  stylesheet = publicStylesheet,
  children,
  ...documentProps
}: Props) {
  const {footer} = publicTexts[language];
  const otherLanguage = language === 'en' ? 'sw' : 'en';
  return (
    <Document {...documentProps} language={language} stylesheet={stylesheet}>
      <header className="row">
        <a className="brand" href={`/?lang=${language}`}>
          <Logo />
          Kabidhi
        </a>
        <a href={`?lang=${otherLanguage}`} lang={otherLanguage} hrefLang={otherLanguage}>
          {publicTexts[otherLanguage].languageName}
        </a>
      </header>
      <main>{children}</main>
      <footer className="caption">
        <p>{footer.disclaimer}</p>
        <a href={`/?lang=${language}`}>{footer.lookup}</a>
        <a href={`/privacy?lang=${language}`}>{footer.privacy}</a>
      </footer>
    </Document>
  );
}
