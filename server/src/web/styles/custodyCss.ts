/** The custody chain and the timeline. */
export const custodyCss = /* css */ `
.chain { display: flex; margin: 0 -12px; font-size: .8125rem; line-height: 1.35; text-align: center }
.chain li { position: relative; display: grid; flex: 1; justify-items: center; align-content: start; gap: 6px }
.chain b { display: block; white-space: nowrap; font-size: min(1em, 4.4vw) }
.chain small { color: var(--secondary); font-size: min(.75rem, 3.8vw) }
.chain .tinted { width: 40px; height: 40px; border-radius: 50%; font-size: 19px }
.chain .tinted.accent { background: var(--primary); color: #fff }
.link { position: absolute; top: 19px; right: calc(50% + 24px); width: calc(100% - 48px); border: 0 dashed var(--outline); border-top-width: 2px }
.link.success { border-style: solid; border-color: var(--primary) }
.link.danger { border-color: var(--danger) }
.link svg { position: absolute; top: calc(50% - 11px); left: calc(50% - 10px); width: 20px; height: 20px; padding: 4px; border-radius: 50%; background: var(--tint); color: var(--tone); box-shadow: 0 0 0 2px var(--card) }
.chain.vertical { display: grid; gap: 52px; margin: 0; text-align: left }
.vertical li { display: flex; align-items: center; gap: 12px }
.vertical .link { top: calc(50% - 69px); left: 19px; width: 0; height: 46px; border-width: 0 0 0 2px }
.vertical .link svg { left: -11px }

.timeline > li { position: relative; display: flex; gap: 12px; padding-bottom: 16px }
.timeline > li:last-child { padding: 0 }
.timeline > li:not(:last-child)::before { content: ''; position: absolute; top: 36px; bottom: 4px; left: 15px; border-left: 2px solid var(--border) }
.timeline .tinted { width: 32px; height: 32px; border-radius: 50%; font-size: 14px }
.timeline b { flex: 1 1 min-content }
.timeline time { font-variant-numeric: tabular-nums }
.timeline summary { margin: -12px 0; padding: 12px 0; color: var(--accent); cursor: pointer }
`;
