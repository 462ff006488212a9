<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#1D1283" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #1d1283;
      }
      #root {
        display: flex;
      }
      /* A covered screen keeps its size: without one, FlashList mounts every row. */
      [aria-hidden='true']:has([data-testid='screen']) {
        display: flex !important;
        visibility: hidden;
      }
      /* Unlike `hidden`, this cannot be scrolled sideways by focus on a swipeable tab's neighbour. */
      [data-testid='screen'] div:has([role='tablist']) {
        overflow: clip;
      }
      /* A box of several lines grows with its text, as it does on phones. */
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <noscript>Groupware needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
