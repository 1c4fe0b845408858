@import './fonts.css';

html {
  background: #cfc4b0;
  height: 100%;
}

body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  height: 100%;
  overflow: clip;
}

* {
  scrollbar-width: none;
}

/* The app draws its own focus ring around these. */
input,
textarea {
  outline: none;
}

select {
  appearance: none;
  background: none;
  border: 0;
  font-size: 16px;
}

div:has(> select:focus-visible) {
  outline: auto;
}

/* As on a phone, a covered screen keeps its layout, which its list measures. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.time-picker {
  align-self: center;
  background: none;
  border: 0;
  font: 36px IBMPlexMono-Medium;
  margin: 20px 0;
}

@media (min-width: 600px) {
  html {
    display: grid;
    overflow: hidden;
    place-items: center;
  }

  body {
    border-radius: 32px;
    box-shadow:
      0 0 0 9px #2e2118,
      0 24px 60px #2e211880;
    height: min(844px, 100vh - 40px);
    /* A transform makes this the containing block of modals. */
    transform: translateZ(0);
    width: 390px;
  }
}
