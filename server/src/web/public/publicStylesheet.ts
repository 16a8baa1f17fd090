import {baseCss} from '../styles/baseCss.ts';
import {fieldCss, messageCss} from '../styles/componentCss.ts';
import {custodyCss} from '../styles/custodyCss.ts';
import {createStylesheet} from '../stylesheet.ts';

const layoutCss = /* css */ `
body { display: flex; flex-direction: column; max-width: 992px; min-height: 100dvh; margin: auto; padding: 0 16px }
header { justify-content: space-between; padding: 8px 0 }
header a, footer a { display: inline-flex; align-items: center; min-height: 44px }
main { flex: 1 }
footer { padding: 24px 0 8px; text-align: center }
footer a { margin: 0 12px }
.columns, .steps { display: grid; gap: 12px; align-items: start }
.narrow { max-width: 640px; margin: auto }

@media (min-width: 800px) {
  header { padding: 20px 0 28px }
  main .card { padding: 24px }
  .columns, .columns > .stack, .narrow { gap: 16px }
  .columns { grid-template-columns: 1fr 1fr; grid-template-rows: auto 1fr }
}
`;

const parcelCss = /* css */ `
.status h1 { margin: 6px 0 4px; color: var(--tone); font-size: min(1.5rem, 8vw) }
.status p { text-wrap: pretty }
.status .chain { margin-top: 18px }
.seller { color: inherit; padding: 12px }
.seller:hover { border-color: var(--accent); text-decoration: none }
.seller .badges { margin-top: 4px }
.photos { display: grid; grid-template-columns: 1fr 1fr; gap: 8px }
.photos img { display: block; width: 100%; aspect-ratio: 1; object-fit: cover; border-radius: 14px; background: var(--muted) }

@media (min-width: 800px) {
  main .seller { padding: 16px 24px }
  .history { grid-row: span 2 }
  .status h1 { font-size: 1.75rem }
}
`;

const otherPagesCss = /* css */ `
.start { align-items: start }

.hero { display: grid; gap: 12px; padding: 20px 0 12px }
.hero h1 { font-size: min(2rem, 10vw) }
.hero p { font-size: 1rem }
.lookup { width: 100%; max-width: 26rem; margin: auto }
.lookup input { font-size: 1.25rem; font-weight: 800; letter-spacing: .06em; text-transform: uppercase }
.explainer { gap: 20px; margin-top: 24px }
.steps { gap: 20px }

.profile { --secondary: #c7d2fe; justify-items: center; gap: 4px; padding: 24px 16px; border-color: var(--accent-tint); background: var(--hero); color: #fff; text-align: center; overflow-wrap: anywhere }
.profile > .tinted { width: 72px; height: 72px; margin-bottom: 8px; border-radius: 22px; background: var(--primary); color: #fff; font-size: 30px }
.profile .badges { justify-content: center; margin-top: 8px }
.counts { display: grid; grid-template-columns: repeat(2, minmax(min-content, 1fr)); gap: 12px }
.counts p { min-width: min-content }
.counts b { display: block; color: var(--accent); font-size: min(1.75rem, 9vw); font-weight: 800; line-height: 1.2 }
.meanings { gap: 16px }
.meanings .badge { margin-top: 6px }
.prose li { margin-left: 20px; list-style: disc }

@media (min-width: 800px) {
  .hero { padding: 40px 24px 32px 0 }
  .hero h1 { font-size: 3rem; line-height: 1.08 }
  .hero p { font-size: 1.125rem }
  .hero + .lookup { margin-right: 0 }
  .steps { grid-template-columns: repeat(3, 1fr); gap: 24px; text-align: center }
  .steps .tinted { display: none }
  .steps p { margin-top: 4px; text-wrap: balance }
}
`;

/** The most requested page carries only its own rules, because every response compresses them. */
export const parcelStylesheet = createStylesheet(baseCss, custodyCss, layoutCss, parcelCss);

export const publicStylesheet = createStylesheet(
  baseCss,
  fieldCss,
  messageCss,
  custodyCss,
  layoutCss,
  otherPagesCss,
);
