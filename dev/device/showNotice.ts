const NOTICE_DURATION_MS = 3000;

/** Stands in for a system screen that a browser lacks. Tests' locators and clicks pass it by. */
export function showNotice(text: string): void {
  const notice = document.createElement('div');
  notice.attachShadow({mode: 'closed'}).textContent = text;
  notice.style.cssText = `position: fixed; inset: auto 0 0; z-index: 10000; padding: 12px 16px;
    background: #0F172A; color: #FFFFFF; font: 13px system-ui; overflow-wrap: anywhere;
    pointer-events: none`;
  document.body.append(notice);
  setTimeout(() => notice.remove(), NOTICE_DURATION_MS);
}
