@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone draws no focus ring around a text field, and its scroll bars take no space. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

/*
 * A phone keeps the layout of a covered screen. On the web the stack navigator sets `display: none`,
 * under which a FlatList reads its scroll offset and row heights as 0 and unmounts the visible rows.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.preview-desk {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  color-scheme: light dark;
  background: light-dark(#e2e8f0, #020617);
  color: light-dark(#0f172a, #f1f5f9);
  font:
    15px/1.5 system-ui,
    sans-serif;
}

.preview-desk iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid #1e293b;
  border-radius: 32px;
  box-shadow: 0 24px 48px rgb(15 23 42 / 0.25);
}

.preview-desk aside {
  display: grid;
  gap: 12px;
  max-width: 220px;
}

.preview-desk :is(h1, p) {
  margin: 0;
}

.preview-desk h1 {
  font-size: 20px;
}

.preview-desk a {
  color: light-dark(#4f46e5, #a5b4fc);
  font-weight: 600;
}
