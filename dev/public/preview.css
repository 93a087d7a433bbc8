/* The body is the phone's screen, so that modals, which attach to it, stay inside the frame. */
html {
  --screen-height: 100dvh;
  --screen-margin: calc((100dvh - var(--screen-height)) / 2);
  --inset-top: 47px;
  --inset-bottom: 34px;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 56px;
  height: 100%;
  overflow: clip;
  color-scheme: light dark;
  background: light-dark(#d9dbe6, #05060f);
}

body {
  width: 100%;
  height: var(--screen-height);
  margin: 0;
  overflow: clip;
  contain: strict;
  -webkit-font-smoothing: antialiased;
}

* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* Gives react-native-web's switch (track, thumb, input) the size and thumb of a phone's. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  > :nth-child(1) {
    height: 100%;
    border-radius: 16px !important;
  }

  > :nth-child(2) {
    width: 27px !important;
    height: 27px !important;
    margin: 2px !important;
    background-color: #ffffff !important;
  }

  &:has(:checked) > :nth-child(2) {
    margin-left: -29px !important;
  }
}

#root {
  display: flex;
  height: 100%;
}

/* react-native-safe-area-context reads this element's padding as the window's insets. */
body > div[style*='safe-area-inset'] {
  padding-top: calc(var(--screen-margin) + var(--inset-top)) !important;
  padding-bottom: calc(var(--screen-margin) + var(--inset-bottom)) !important;
}

/* The filter draws white over dark content and black over light content. */
.status-bar,
.home-indicator {
  position: fixed;
  z-index: 10000;
  pointer-events: none;
  backdrop-filter: grayscale(1) invert(1) contrast(100);
}

.status-bar {
  inset: 0 0 auto;
  height: var(--inset-top);
  mask-position: center 75%;
  mask-repeat: no-repeat;
}

.home-indicator {
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
}

.panel-content {
  box-sizing: border-box;
  width: 360px;
  max-height: var(--screen-height);
  overflow-y: auto;
  border-radius: 24px;
}

/* Phones this narrow have a home button and a low status bar. */
@media (width <= 340px) {
  html {
    --inset-top: 24px;
    --inset-bottom: 0px;
  }

  .home-indicator {
    display: none;
  }
}

@media (width < 860px) {
  #control-panel {
    position: fixed;
    top: 50%;
    right: 0;
    translate: 0 -50%;
    pointer-events: none;
  }

  .panel-drawer {
    display: flex;
    align-items: center;
    pointer-events: none !important;
  }

  .panel-drawer > * {
    pointer-events: auto;
  }

  .panel-handle {
    width: 14px;
    height: 64px;
    padding: 0;
    border: 0;
    border-radius: 10px 0 0 10px;
    color: #ffffff;
    background: #525a75b3;
    cursor: pointer;
  }

  .panel-content {
    max-width: calc(100vw - 32px);
    border-radius: 24px 0 0 24px;
    box-shadow: 0 0 48px #0e112466;
  }
}

@media (width >= 860px) {
  html {
    --screen-height: min(844px, 100dvh - 40px);
  }

  body {
    width: 390px;
    border-radius: 46px;
    box-shadow:
      0 0 0 9px #14162b,
      0 0 0 11px #565b7a,
      0 30px 70px #0e112459;
  }

  .panel-handle {
    display: none;
  }
}

/* A multiline input grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}
