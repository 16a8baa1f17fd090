/** The design tokens, and the parts that the public pages and the staff console share. */
export const baseCss = /* css */ `
:root {
  color-scheme: light dark;
  --background: #f8fafc; --card: #fff; --muted: #f1f5f9; --border: #e2e8f0; --outline: #8291a7;
  --text: #0f172a; --secondary: #5b6b82; --primary: #4f46e5; --hero: #1e1b4b;
  --accent: #4f46e5; --accent-tint: #eef2ff;
  --success: #047857; --success-tint: #d1fae5;
  --warning: #92400e; --warning-tint: #fef3c7;
  --danger: #be123c; --danger-tint: #ffe4e6;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f172a; --card: #1e293b; --muted: #283548; --border: #334155;
    --text: #f1f5f9; --secondary: #9fb0c6; --primary: #5b54ec;
    --accent: #a5b4fc; --accent-tint: #2b2f66;
    --success: #6ee7b7; --success-tint: #0b3f35;
    --warning: #fcd34d; --warning-tint: #453312;
    --danger: #fda4af; --danger-tint: #4f1a2e;
  }
}
.neutral { --tone: var(--secondary); --tint: var(--muted) }
.accent { --tone: var(--accent); --tint: var(--accent-tint) }
.success { --tone: var(--success); --tint: var(--success-tint) }
.warning { --tone: var(--warning); --tint: var(--warning-tint) }
.danger { --tone: var(--danger); --tint: var(--danger-tint) }

* { box-sizing: border-box; margin: 0; padding: 0; min-width: 0 }
body {
  background: var(--background); color: var(--text); overflow-wrap: break-word;
  font: 500 .9375rem/1.45 Inter, system-ui, sans-serif;
}
h1 { font-size: 1.5rem; font-weight: 800; line-height: 1.2; letter-spacing: -.02em }
h2, h3 { font-size: 1rem }
ol, ul { list-style: none }
a { color: var(--accent); font-weight: 700; text-decoration: none }
a:hover { text-decoration: underline }
a:active, button:active { opacity: .75 }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px }
svg { flex: none; width: 1.15em; height: 1.15em; fill: currentColor }

.brand { display: flex; align-items: center; gap: 10px; min-height: 44px; color: inherit; font-size: 1.125rem; font-weight: 800 }
.brand svg { width: 32px; height: 32px }
.card { background: var(--card); border: 1px solid var(--border); border-radius: 20px; padding: 16px }
.stack { display: grid; gap: 12px; align-content: start }
.row { display: flex; align-items: center; gap: 12px }
.spread { display: flex; flex-wrap: wrap; align-items: baseline; justify-content: space-between; gap: 0 12px }
.grow { flex: 1 }
.secondary, .caption, .label { color: var(--secondary) }
.caption { font-size: .8125rem }
.label { font-size: .75rem; font-weight: 700; letter-spacing: .06em; text-transform: uppercase }
.code { font-weight: 800; letter-spacing: .02em; white-space: nowrap; flex: none }
.tinted, .badge, .notice { color: var(--tone); background: var(--tint) }
.tinted { display: grid; flex: none; place-items: center; width: 44px; height: 44px; border-radius: 14px; font-size: 18px; font-weight: 800 }
.badges { display: flex; flex-wrap: wrap; gap: 6px }
.badge { display: inline-flex; align-items: center; gap: 5px; padding: 3px 10px; border-radius: 99px; font-size: .75rem; font-weight: 700 }
.notice { display: flex; gap: 10px; padding: 12px 16px; border-radius: 16px }
.notice > svg { margin-top: .15em }
.screen-reader { position: absolute; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%) }

.button { display: inline-flex; align-items: center; justify-content: center; gap: 8px; min-height: 56px; padding: 8px 24px; border: 0; border-radius: 16px; background: var(--primary); color: #fff; font: inherit; font-weight: 700; cursor: pointer }
.button:hover { text-decoration: none; filter: brightness(.94) }
.button.outline { border: 1px solid var(--border); background: var(--card); color: var(--text) }
.button.outline:hover { background: var(--muted); filter: none }
.button.compact { min-height: 44px; padding: 8px 16px; border-radius: 14px }
`;
