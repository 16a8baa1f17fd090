import {baseCss} from '../styles/baseCss.ts';
import {fieldCss, messageCss} from '../styles/componentCss.ts';
import {custodyCss} from '../styles/custodyCss.ts';
import {createStylesheet} from '../stylesheet.ts';

const staffCss = /* css */ `
h1 { font-size: 1.75rem }
.card { padding: 20px }
.stack { gap: 16px }
.wrap { flex-wrap: wrap }
.user-text { white-space: pre-wrap; overflow-wrap: anywhere }
.digits { font-variant-numeric: tabular-nums; white-space: nowrap }
.button.destructive { background: #be123c }
.button.plain { min-height: 44px; padding: 0 8px; background: none; color: var(--accent) }
textarea.input { resize: vertical }
fieldset { display: grid; gap: 8px; border: 0 }
legend { margin-bottom: 6px }
.choice { display: flex; align-items: center; gap: 10px; min-height: 44px; padding: 6px 14px; border: 1px solid var(--border); border-radius: 14px; font-weight: 600; cursor: pointer }
.choice input { flex: none; width: 18px; height: 18px; accent-color: var(--primary) }
.choice:has(:checked) { border-color: var(--accent); background: var(--accent-tint) }

.entrance { max-width: 448px; margin: 10vh auto 32px; padding: 0 16px }
.entrance .card { padding: 28px }
.entrance .brand { justify-content: center }
.entrance .row { justify-content: space-between }
.entrance [name=code] { font-size: 1.5rem; font-weight: 800; letter-spacing: .3em; text-align: center }

.console { display: grid; min-height: 100dvh; grid-template-rows: auto 1fr }
.sidebar { display: flex; flex-wrap: wrap; gap: 12px 20px; padding: 16px; border-bottom: 1px solid var(--border); background: var(--card) }
.sidebar .brand { padding: 0 8px }
.sidebar nav { display: flex; flex: 1 1 auto; flex-wrap: wrap; align-content: start; gap: 4px }
.sidebar nav a { display: flex; align-items: center; gap: 12px; min-height: 44px; padding: 0 12px; border-radius: 14px; color: var(--secondary); font-weight: 600 }
.sidebar nav a:hover { background: var(--muted); text-decoration: none }
.sidebar nav a[aria-current] { background: var(--accent-tint); color: var(--accent); font-weight: 700 }
.sidebar nav svg { font-size: 17px }
.count { min-width: 24px; padding: 2px 7px; border-radius: 99px; background: var(--primary); color: #fff; font-size: .75rem; font-weight: 700; text-align: center }
.account .button { min-height: 24px; padding: 0; font-size: .8125rem }
.account b { display: block; overflow: hidden; text-overflow: ellipsis; white-space: nowrap }
.console main { width: 100%; max-width: 1240px; margin: 0 auto; padding: 28px 32px 48px }
.heading { margin-bottom: 4px }
.heading h1 { overflow-wrap: anywhere }
.split, .documents { display: grid; gap: 16px; align-items: start }

.table { padding: 0; overflow-x: auto }
table { width: 100%; font-size: .875rem; border-collapse: collapse; text-align: left }
th, td { padding: 12px 10px; overflow-wrap: anywhere }
th:first-child, td:first-child { padding-left: 20px }
th:last-child, td:last-child { padding-right: 20px }
th, td .badge, td .button { white-space: nowrap }
tbody tr { border-top: 1px solid var(--border) }
tbody tr:hover { background: var(--background) }
td:has(> .button) { text-align: right }
.pager { justify-content: end }
.search { display: grid; grid-template-columns: 1fr auto; gap: 12px; align-items: start }
.search .button { margin-top: calc(1.0875rem + 6px) }

.facts > div { display: flex; justify-content: space-between; gap: 16px; padding: 10px 0; border-top: 1px solid var(--border) }
.facts > div:first-child { padding-top: 0; border: 0 }
.facts > div:last-child { padding-bottom: 0 }
dt { flex: none; color: var(--secondary) }
dd { font-weight: 700; text-align: right; overflow-wrap: anywhere }
dd .badges { justify-content: end }
.hash { font: 500 .8125rem/1.5 ui-monospace, monospace }
blockquote { margin-top: 6px; padding: 10px 14px; border-radius: 14px; background: var(--muted) }
.thumbnails { display: flex; flex-wrap: wrap; gap: 8px; margin-top: 8px }
.thumbnails a { position: relative; display: block; border-radius: 14px }
.thumbnails a:hover { outline: 2px solid var(--accent) }
.thumbnails img { display: block; width: 104px; height: 104px; border-radius: 14px; background: var(--muted); object-fit: cover }
.thumbnails .badge { position: absolute; bottom: 6px; left: 6px }
.photo { display: block; width: 100%; height: min(70vh, 640px); border-radius: 14px; background: var(--muted); object-fit: contain }
.documents .photo { height: 340px }

@media (min-width: 1000px) {
  fieldset .error { grid-column: 1 / -1 }
  .split { grid-template-columns: 1fr minmax(320px, 40%) }
  .documents, fieldset { grid-template-columns: 1fr 1fr }
}

@media (min-width: 1200px) {
  .console { grid-template: 1fr / 248px 1fr; box-shadow: inset 247px 0 var(--card), inset 248px 0 var(--border) }
  .sidebar { position: sticky; top: 0; flex-flow: column nowrap; height: 100dvh; padding: 20px 16px; border: solid var(--border); border-width: 0 1px 0 0 }
  .sidebar nav { flex-flow: column nowrap }
  .account { padding: 16px 4px 0; border-top: 1px solid var(--border) }
}
`;

export const staffStylesheet = createStylesheet(
  baseCss,
  fieldCss,
  messageCss,
  custodyCss,
  staffCss,
);
