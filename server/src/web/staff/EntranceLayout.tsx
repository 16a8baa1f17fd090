import type {ComponentChildren} from 'preact';
import {Document} from '../components/Document.tsx';
import {StaffBrand} from './parts.tsx';
import {staffStylesheet} from './staffStylesheet.ts';

/** A centred card, for pages that need no session. */
export function EntranceLayout({title, children}: {title: string; children: ComponentChildren}) {
  return (
    <Document language="en" title={title} stylesheet={staffStylesheet}>
      <main className="entrance stack">
        <StaffBrand />
        <div className="card stack">{children}</div>
      </main>
    </Document>
  );
}
