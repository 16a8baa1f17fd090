export const fieldCss = /* css */ `
.field { display: grid; gap: 6px }
.input { width: 100%; min-height: 56px; padding: 12px 16px; border: 1px solid var(--outline); border-radius: 14px; background: var(--card); color: inherit; font: inherit; font-size: 1rem }
.input:focus { border-color: transparent; outline: 2px solid var(--accent); outline-offset: -1px }
.input[aria-invalid] { border-color: var(--danger); outline-color: var(--danger) }
::placeholder { color: var(--secondary); font-weight: 400 }
.error { color: var(--danger); font-size: .8125rem; font-weight: 600 }
`;

export const messageCss = /* css */ `
.message { display: grid; justify-items: center; gap: 12px; max-width: 26rem; margin: 40px auto 24px; text-align: center }
.message .tinted { width: 96px; height: 96px; margin-bottom: 4px; border-radius: 50%; font-size: 38px }
.message h2 { font-size: 1.25rem; font-weight: 800 }
.message .button { margin-top: 8px }
`;
