import {useEffect, useRef, useState} from 'react';
import {createRoot} from 'react-dom/client';
import {LARGE_TEXT_SCALE, setTextScale} from './previewSettings';

const URL_SYNC_INTERVAL_MS = 250;
const initialUrl = window.location.href;

/** An iframe gives the app a phone-sized window, so dimensions and modals behave as on a phone. */
function PhoneFrame({apiBaseUrl}: {apiBaseUrl: string}) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [isLargeText, setIsLargeText] = useState(false);

  // The address bar follows the app, so that a reload keeps the screen.
  useEffect(() => {
    const timer = setInterval(() => {
      const frameUrl = frameRef.current?.contentWindow?.location.href;
      if (frameUrl?.startsWith(window.location.origin) && frameUrl !== window.location.href) {
        window.history.replaceState(null, '', frameUrl);
      }
    }, URL_SYNC_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  useEffect(() => {
    const frameDocument = frameRef.current?.contentDocument;
    if (frameDocument?.documentElement) {
      setTextScale(frameDocument, isLargeText ? LARGE_TEXT_SCALE : 1);
    }
  }, [isLargeText]);

  return (
    <main className="preview-desk">
      <iframe ref={frameRef} title="Kabidhi" src={initialUrl} allow="clipboard-write" />
      <aside>
        <h1>Kabidhi preview</h1>
        <p>The phone app in a browser, with a simulated camera, gallery and share sheet.</p>
        <a href={`${apiBaseUrl}/dev`} target="_blank" rel="noreferrer">
          SMS inbox
        </a>
        <a href={apiBaseUrl} target="_blank" rel="noreferrer">
          Public parcel lookup
        </a>
        <label>
          <input
            type="checkbox"
            checked={isLargeText}
            onChange={event => setIsLargeText(event.target.checked)}
          />
          Text at 130%
        </label>
      </aside>
    </main>
  );
}

export function mountPhoneFrame(root: HTMLElement, apiBaseUrl: string) {
  createRoot(root).render(<PhoneFrame apiBaseUrl={apiBaseUrl} />);
}
