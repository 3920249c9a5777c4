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
        font-family: Roboto, system-ui, sans-serif;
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
      .preview iframe {
        flex: none;
        border: solid #000;
        border-radius: 28px;
        background: #000;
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
