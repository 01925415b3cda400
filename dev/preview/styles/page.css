:root {
  color-scheme: light dark;
  --system-font:
    -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
}

body {
  margin: 0;
  background: light-dark(#f6f7fb, #0b0b10);
  overscroll-behavior: none;
  -webkit-user-select: none;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
}

/* A phone's scroll indicators take no width. */
* {
  scrollbar-width: none;
}

/* Stands in for the line break strategies that AppText sets on the phones. */
[style*='text-align: center'] {
  text-wrap-style: balance;
}

input,
textarea,
.startup-error {
  -webkit-user-select: text;
  user-select: text;
}

.startup-error {
  max-width: 480px;
  margin: auto;
  padding: 24px;
  font: 16px/1.5 var(--system-font);
}

.frame-page {
  position: fixed;
  inset: 0;
  background: radial-gradient(
    circle at 50% 40%,
    light-dark(#e4defb, #272052),
    light-dark(#eef0f6, #0e0e16) 70%
  );
}

.phone {
  position: absolute;
  top: 50%;
  left: 50%;
  translate: -50% -50%;
  overflow: hidden;
  border-radius: 50px;
  background: light-dark(#f6f7fb, #0b0b10);
  box-shadow:
    0 0 0 10px #050507,
    0 0 0 12px #474a58,
    0 30px 80px rgb(0 0 0 / 45%);
}

.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}

.status-bar,
.camera-cutout,
.home-indicator {
  position: absolute;
  pointer-events: none;
}

/* The blend mode keeps both visible on light and dark screens. */
.status-bar,
.home-indicator {
  color: white;
  mix-blend-mode: difference;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 50px;
  padding: 0 30px 0 52px;
  font: 600 16px var(--system-font);
}

.camera-cutout {
  inset: 10px 140px auto;
  height: 30px;
  border-radius: 15px;
  background: black;
}

.home-indicator {
  inset: auto 128px 8px;
  height: 5px;
  border-radius: 3px;
  background: currentcolor;
}

/*
 * On a phone, a covered screen keeps its layout. The web navigator removes it, and FlashList then
 * measures every row as empty and mounts them all.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
