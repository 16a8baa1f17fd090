:root {
  color-scheme: light dark;
  --background: light-dark(#f8fafc, #0f172a);
  --card: light-dark(#fff, #1e293b);
  --muted: light-dark(#f1f5f9, #283548);
  --border: light-dark(#e2e8f0, #334155);
  --text: light-dark(#0f172a, #f1f5f9);
  --secondary: light-dark(#5b6b82, #9fb0c6);
  --primary: light-dark(#4f46e5, #5b54ec);
  --accent: light-dark(#4f46e5, #a5b4fc);
  --accent-tint: light-dark(#eef2ff, #2b2f66);
  --success: light-dark(#047857, #6ee7b7);
  --danger: light-dark(#be123c, #fda4af);
  --danger-tint: light-dark(#ffe4e6, #4f1a2e);
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 1240px;
  margin: auto;
  padding: 24px 16px;
  background: var(--background);
  color: var(--text);
  font:
    15px/1.45 Inter,
    system-ui,
    sans-serif;
}
h1 {
  font-size: 26px;
  line-height: 1.2;
  letter-spacing: -0.5px;
}
h2 {
  font-size: 19px;
}
a {
  color: var(--accent);
  overflow-wrap: anywhere;
}
button,
input {
  min-width: 0;
  min-height: 44px;
  padding: 0 14px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--card);
  color: inherit;
  font: inherit;
}
button {
  font-weight: 700;
  cursor: pointer;
  white-space: nowrap;
  flex: none;
  &:hover {
    border-color: var(--accent);
  }
  &:active {
    opacity: 0.7;
  }
}
.primary {
  border: 0;
  background: var(--primary);
  color: #fff;
}
header,
.clock,
.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}
.title {
  flex: 1 1 260px;
}
.title p,
.toolbar label,
.empty p,
.label,
.switch {
  color: var(--secondary);
}
.label,
.role {
  display: block;
  font-size: 12px;
  font-weight: 700;
  letter-spacing: 0.6px;
  text-transform: uppercase;
}
time {
  font-weight: 700;
}
.toolbar {
  margin: 20px 0;
  padding: 10px 16px;
  border-radius: 20px;
  background: var(--muted);
  label {
    flex: 1 1 260px;
  }
}
.error {
  margin-bottom: 20px;
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--danger-tint);
  color: var(--danger);
  font-weight: 600;
}
.empty {
  padding: 96px 16px;
  border: 2px dashed var(--border);
  border-radius: 20px;
  text-align: center;
}
.conversations {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(340px, 100%), 1fr));
  gap: 16px;
}
.conversation {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--card);
  &:first-child {
    border-color: var(--accent);
    box-shadow: 0 0 0 1px var(--accent);
  }
  &[data-role='Carrier'] .role {
    color: var(--accent);
  }
  &[data-role='Buyer'] .role {
    color: var(--success);
  }
}
.role {
  color: var(--secondary);
}
.contact,
.reply,
.switch {
  display: flex;
  align-items: center;
  gap: 8px;
}
.identity,
.reply input {
  flex: 1;
}
.switch {
  min-height: 44px;
  font-size: 13px;
  font-weight: 600;
  cursor: pointer;
  &:has(:checked) {
    color: var(--danger);
  }
  input {
    width: 40px;
    height: 24px;
    min-height: 0;
    padding: 0;
    border: 0;
    appearance: none;
    cursor: inherit;
    transition: background-position 0.15s;
    background: radial-gradient(circle, #fff 8px, transparent 9px) left / 24px no-repeat #94a3b8;
  }
  input:checked {
    background-color: #e11d48;
    background-position: right;
  }
}
.messages {
  display: flex;
  flex-direction: column;
  gap: 8px;
  max-height: 360px;
  padding: 0;
  overflow-y: auto;
  list-style: none;
  li {
    max-width: 92%;
    padding: 10px 14px;
    border-radius: 4px 16px 16px;
    background: var(--muted);
    overflow-wrap: anywhere;
  }
  .outgoing {
    align-self: end;
    border-radius: 16px 4px 16px 16px;
    background: var(--primary);
    color: #fff;
    font-weight: 600;
  }
}
.pin {
  display: block;
  color: var(--secondary);
  font:
    700 20px ui-monospace,
    monospace;
  letter-spacing: 4px;
  user-select: all;
  li:first-child & {
    color: var(--accent);
    font-size: 36px;
  }
}
.answer {
  min-height: 26px;
  margin: 1px 0;
  padding: 0 8px;
  border-color: var(--accent);
  border-radius: 8px;
  background: var(--accent-tint);
  color: var(--accent);
}
