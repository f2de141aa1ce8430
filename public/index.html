<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      /* Black until the stored theme is read, so that red mode never flashes. */
      html,
      body,
      #root {
        height: 100%;
        background: var(--page, black);
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
        -webkit-tap-highlight-color: transparent;
      }
      /* A focused field scrolls clear of the floating bar. */
      input {
        scroll-margin-bottom: 30px;
      }
      /* Takes the second half of a double tap, above any sheet. */
      .tap-cover {
        position: fixed;
        z-index: 10000;
        translate: -50% -50%;
        border-radius: 50%;
        touch-action: manipulation;
        user-select: none;
      }
      :focus-visible {
        outline: 2px solid var(--accent) !important;
        outline-offset: -2px;
      }
      ::selection {
        background: var(--accent);
        color: var(--on-accent);
      }
    </style>
  </head>
  <body>
    <noscript>Stand Wind needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
