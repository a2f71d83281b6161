.backdrop {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  color-scheme: light dark;
  background: light-dark(#e2e8e1, #0c0e0d);
}

.phone {
  width: min(390px, 100vw);
  height: min(844px, 100vh - 32px);
  border: 0;
  border-radius: 24px;
  outline: 1px solid light-dark(#c9d1c9, #3c433e);
  box-shadow: 0 12px 40px rgb(0 0 0 / 16%);
}

.notice {
  gap: 12px;
  padding: 32px;
  font:
    16px/1.5 system-ui,
    sans-serif;
  text-align: center;
}

.notice > * {
  margin: 0;
}

.notice h1 {
  font-size: 20px;
}

.pager,
.pager-page {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
}

/* Leave sideways moves to the pager: the browser would scroll, go back, or select text. */
.pager * {
  touch-action: pan-y;
  user-select: none;
}

/* A covered screen keeps its size, as on a phone. With none, a list finds that all its rows fit. */
#root div[style*="display: none"]:not([role]) {
  display: flex !important;
  visibility: hidden;
}

/* As on a phone, a text may be narrower than its longest word, such as an e-mail address. */
:where([dir="auto"]) {
  min-width: 0;
}

/* Hidden overflow can still be scrolled, by focus for one, which would leave a page half in view. */
#root .pager > * {
  min-height: 0;
  overflow: clip;
}
