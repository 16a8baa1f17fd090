import type {Config} from '../../config.ts';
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

interface PrivacyPageProps {
  language: Language;
  config: Pick<Config, 'OPERATOR_NAME' | 'SUPPORT_CONTACT'>;
}

export function PrivacyPage({language, config}: PrivacyPageProps) {
  const {title, introduction, formatOperator, contact, sections} = privacyTexts[language];
  const {OPERATOR_NAME, SUPPORT_CONTACT} = config;
  const contactUrl = `${SUPPORT_CONTACT.includes('@') ? 'mailto' : 'tel'}:${SUPPORT_CONTACT}`;
  return (
    <PublicLayout language={language} title={title} isIndexed>
      <article className="stack narrow">
        <div className="hero">
          <h1>{title}</h1>
          <p className="secondary">{introduction}</p>
        </div>
        <div className="card stack">
          <p>{formatOperator(OPERATOR_NAME)}</p>
          <p>
            {contact} <a href={contactUrl}>{SUPPORT_CONTACT}</a>
          </p>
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
      </article>
    </PublicLayout>
  );
}
