<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <!-- A private event's address holds its token. -->
    <meta name="referrer" content="no-referrer" />
    <meta name="color-scheme" content="dark" />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      html,
      body {
        height: 100%;
        background: #0c1124;
      }
      body {
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
        height: 100%;
        flex: 1;
      }
      :focus-visible:not(input, textarea) {
        outline: 2px solid #7db7f0;
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript>Lampion a besoin de JavaScript. Lampion needs JavaScript.</noscript>
    <div id="root" role="main"></div>
  </body>
</html>
