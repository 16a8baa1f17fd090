import type {ComponentChildren} from 'preact';
import {Document} from '../components/Document.tsx';
import {Icon} from '../components/Icon.tsx';
import {Avatar, Notice} from '../components/tinted.tsx';
import {StaffBrand} from './parts.tsx';
import {PostForm} from './PostForm.tsx';
import {staffStylesheet} from './staffStylesheet.ts';

const SECTIONS = [
  {name: 'disputes', label: 'Disputes', icon: 'flag'},
  {name: 'verifications', label: 'Verifications', icon: 'id-card'},
  {name: 'parcels', label: 'Parcels', icon: 'cube'},
  {name: 'audit', label: 'Audit log', icon: 'reader'},
] as const;

export type SectionName = (typeof SECTIONS)[number]['name'];

export interface ConsolePage {
  section: SectionName;
  title: string;
  content: ComponentChildren;
}

interface Props extends ConsolePage {
  username: string;
  queueLengths: Partial<Record<SectionName, number>>;
  notice?: string;
}

export function ConsoleLayout({section, title, content, username, queueLengths, notice}: Props) {
  return (
    <Document language="en" title={title} stylesheet={staffStylesheet}>
      <div className="console">
        <header className="sidebar">
          <StaffBrand />
          <nav aria-label="Console">
            {SECTIONS.map(({name, label, icon}) => (
              <a
                key={name}
                href={`/staff/${name}`}
                aria-current={name === section ? 'page' : undefined}>
                <Icon name={icon} />
                <span className="grow">{label}</span>
                {queueLengths[name] ? <span className="count">{queueLengths[name]}</span> : null}
              </a>
            ))}
          </nav>
          <div className="row account">
            <Avatar name={username} />
            <PostForm action="/staff/sign-out" className="grow">
              <b>{username}</b>
              <button className="button plain">Sign out</button>
            </PostForm>
          </div>
        </header>
        <main className="stack">
          {notice && (
            <Notice icon="checkmark-circle" tone="success" role="status">
              {notice}
            </Notice>
          )}
          {content}
        </main>
      </div>
    </Document>
  );
}
