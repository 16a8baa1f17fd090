import type {Language} from '../../lib/language.ts';
import {IconBox} from '../components/tinted.tsx';
import {privacyTexts} from '../texts/privacyTexts.ts';
import {PublicLayout} from './PublicLayout.tsx';

const SECTIONS = [
  {key: 'public', icon: 'earth'},
  {key: 'sellers', icon: 'storefront'},
  {key: 'recipients', icon: 'chatbubble-ellipses'},
  {key: 'verification', icon: 'id-card'},
  {key: 'access', icon: 'eye'},
  {key: 'deletion', icon: 'trash'},
  {key: 'backups', icon: 'archive'},
] as const;

export function PrivacyPage({language, contactEmail}: {language: Language; contactEmail?: string}) {
  const {title, introduction, contact, sections} = privacyTexts[language];
  return (
    <PublicLayout language={language} title={title} isIndexed>
      <article className="stack narrow">
        <div className="hero">
          <h1>{title}</h1>
          <p className="secondary">{introduction}</p>
        </div>
        {SECTIONS.map(({key, icon}) => (
          <section key={key} className="card stack">
            <div className="row">
              <IconBox icon={icon} tone="accent" />
              <h2>{sections[key].title}</h2>
            </div>
            <ul className="stack prose">
              {sections[key].items.map(item => (
                <li key={item}>{item}</li>
              ))}
            </ul>
          </section>
        ))}
        {contactEmail && (
          <p className="card">
            {contact} <a href={`mailto:${contactEmail}`}>{contactEmail}</a>
          </p>
        )}
      </article>
    </PublicLayout>
  );
}
