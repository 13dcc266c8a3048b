<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f8fafc;
        font-family:
          -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif;
      }
      #root {
        display: flex;
      }
      /* For components/elements.web.tsx. :where() lets any of the app's own styles win. */
      :where(.box) {
        display: flex;
        flex: none;
        flex-direction: column;
        align-content: flex-start;
        align-items: stretch;
        box-sizing: border-box;
        min-width: 0;
        min-height: 0;
        margin: 0;
        padding: 0;
        border: 0 solid;
        background: none;
        font: inherit;
        text-align: start;
      }
      :where(button.box:not([aria-disabled])) {
        cursor: pointer;
        touch-action: manipulation;
      }
      :where(button.box:not([aria-disabled]):active) {
        opacity: 0.6;
      }
      :where(.words) {
        box-sizing: border-box;
        white-space: pre-wrap;
        overflow-wrap: break-word;
      }
      :where(.words.selectable) {
        user-select: text;
      }
      :where(.words.clamped) {
        display: -webkit-box;
        -webkit-box-orient: vertical;
        overflow: hidden;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0f172a;
        }
      }
    </style>
  </head>
  <body>
    <noscript>JavaScriptを有効にしてください。 Please turn on JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
