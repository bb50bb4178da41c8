/* The parts of a phone that its operating system draws. */

:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
}

@media (height < 700px) {
  :root {
    --inset-top: 24px;
    --inset-bottom: 16px;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A desktop browser reports zero insets to the element that measures them. */
[style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

/* The status bar's clock and the home indicator. */
html::before,
html::after {
  content: '';
  position: fixed;
  z-index: 10000;
  pointer-events: none;
  backdrop-filter: invert(1) grayscale(1) contrast(20);
}

html::before {
  top: calc(var(--inset-top) / 2 - 8px);
  left: 24px;
  width: 40px;
  height: 16px;
  mask: url("data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' width='40' height='16'><text y='13' font-family='sans-serif' font-size='13' font-weight='600'>9:41</text></svg>");
}

html::after {
  bottom: 6px;
  left: calc(50% - 60px);
  width: 120px;
  height: 4px;
  border-radius: 2px;
}

.system-banner,
.system-sheet,
.system-control {
  box-sizing: border-box;
  font:
    13px/1.3 system-ui,
    sans-serif;
  color: #111;
  background: #f2f2f7;
}

.system-banner {
  position: fixed;
  inset: 3px 8px auto;
  z-index: 10001;
  padding: 4px 12px;
  overflow: hidden;
  border: 0;
  border-radius: 12px;
  text-align: left;
  white-space: pre;
}

/* Generated content keeps the banner out of the tests' text queries. */
.system-banner::before {
  content: attr(data-text);
}

.system-sheet {
  width: 100%;
  max-width: none;
  margin: auto 0 0;
  padding: 20px 20px calc(20px + var(--inset-bottom));
  border: 0;
  border-radius: 16px 16px 0 0;
}

.system-sheet form {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
}

.system-control {
  position: fixed;
  top: calc(var(--inset-top) + 72px);
  left: 50%;
  z-index: 9000;
  padding: 8px 14px;
  border-radius: 16px;
  translate: -50%;
  white-space: nowrap;
  cursor: pointer;
}
