import type {Language} from '../../lib/language.ts';
import {CustodyChain, type ChainNode} from '../components/CustodyChain.tsx';
import {IconBox} from '../components/tinted.tsx';
import {publicTexts} from '../texts/publicTexts.ts';
import {LookupForm} from './LookupForm.tsx';
import {PublicLayout} from './PublicLayout.tsx';

const STEPS = [
  {key: 'register', icon: 'camera'},
  {key: 'pickup', icon: 'chatbubble-ellipses'},
  {key: 'collection', icon: 'shield-checkmark'},
] as const;

export function HomePage({language, failedInput}: {language: Language; failedInput?: string}) {
  const text = publicTexts[language].home;
  const exampleChain: ChainNode[] = [
    {role: 'seller', state: 'confirmed', at: null, caption: text.photosCaption},
    {role: 'carrier', state: 'confirmed', at: null, caption: text.pinCaption},
    {role: 'buyer', state: 'confirmed', at: null, caption: text.pinCaption},
  ];
  return (
    <PublicLayout
      language={language}
      title={text.title}
      isIndexed={failedInput === undefined}
      head={<meta name="description" content={text.introduction} />}>
      <div className="columns">
        <div className="hero">
          <h1>{text.title}</h1>
          <p className="secondary">{text.introduction}</p>
        </div>
        <LookupForm language={language} failedInput={failedInput} />
      </div>
      <section className="card stack explainer">
        <h2 className="label">{text.stepsTitle}</h2>
        <CustodyChain nodes={exampleChain} language={language} />
        <ol className="steps">
          {STEPS.map(({key, icon}) => (
            <li key={key} className="row start">
              <IconBox icon={icon} tone="accent" />
              <div>
                <h3>{text.steps[key].title}</h3>
                <p className="secondary">{text.steps[key].body}</p>
              </div>
            </li>
          ))}
        </ol>
      </section>
    </PublicLayout>
  );
}
