<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Leadline</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        /* SVG text inherits this, the stack that react-native-web gives `Text`. */
        font-family:
          -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica,
          Arial, sans-serif;
      }
      /* A phone draws no focus ring. */
      input,
      textarea {
        outline: none;
      }
      [data-scaled-text] {
        font-size: calc(var(--font-size) * var(--fit-scale, 1)) !important;
        line-height: var(--line-height) !important;
      }
      .system-bars {
        position: fixed;
        inset: 0;
        z-index: 10000;
        pointer-events: none;
      }
      .system-bars > div {
        position: absolute;
      }
      .status-bar {
        display: flex;
        inset: 0 16px auto;
        height: var(--top);
        align-items: center;
        justify-content: space-between;
        overflow: hidden;
        color: #fff;
        font:
          600 13px system-ui,
          sans-serif;
      }
      .status-bar::before {
        content: '9:41';
      }
      .status-bar::after {
        content: '';
        width: 22px;
        height: 11px;
        border-radius: 3px;
        background: currentColor;
      }
      .notched .status-bar {
        inset-inline: 44px;
        font-size: 16px;
      }
      .notched .notch {
        inset: 11px 0 auto;
        width: 126px;
        height: 37px;
        margin: auto;
        border-radius: 19px;
        background: #000;
        box-shadow: 0 0 0 1px #444;
      }
      @media (orientation: landscape) {
        .notched .notch {
          inset: 0 auto 0 11px;
          width: 37px;
          height: 126px;
        }
      }
      .home-bar {
        inset: auto 0 8px;
        width: 134px;
        height: 5px;
        margin: auto;
        border-radius: 3px;
        background: #fff;
        box-shadow: 0 0 0 1px #0008;
      }
      .preview {
        display: flex;
        flex: 1;
        min-width: 0;
        background: #1b2730;
        color: #eaf2f8;
        font:
          13px/1.5 system-ui,
          sans-serif;
      }
      .preview main {
        display: flex;
        flex: 1;
        min-width: 0;
        align-items: center;
        justify-content: center;
      }
      .preview iframe,
      .lock-screen {
        flex: none;
        border: solid #000;
        border-radius: 28px;
        background: #000;
      }
      .lock-screen {
        position: absolute;
        display: flex;
        flex-direction: column;
        align-items: center;
        justify-content: center;
        gap: 12px;
        background: linear-gradient(#0b2233, #070d12);
        font-size: 15px;
      }
      .lock-screen time {
        font-size: 56px;
      }
      .lock-screen article {
        width: 290px;
        padding: 12px 16px;
        border-radius: 16px;
        background: #ffffff1f;
      }
      .preview aside {
        flex: none;
        box-sizing: border-box;
        padding: 8px 20px 20px;
        overflow-y: auto;
        background: #0f1920;
      }
      .preview h1 {
        font-size: 18px;
      }
      .preview h2 {
        margin: 16px 0 6px;
        color: #93a8b8;
        font-size: 11px;
        text-transform: uppercase;
      }
      .preview p {
        margin: 2px 0;
      }
      .preview button {
        margin: 0 4px 6px 0;
        padding: 5px 10px;
        border: 0;
        border-radius: 8px;
        background: #243745;
        color: inherit;
        font: inherit;
        cursor: pointer;
      }
      .preview button[aria-pressed='true'] {
        background: #4cc2f5;
        color: #04121c;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
