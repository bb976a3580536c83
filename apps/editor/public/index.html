<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark light" />
    <meta name="theme-color" content="#12100e" media="(prefers-color-scheme: dark)" />
    <meta name="theme-color" content="#faf7f2" media="(prefers-color-scheme: light)" />
    <meta name="engine-folder" content="%ENGINE_FOLDER%" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <style>
      /* The theme's ground, so that the page has its colour before any script runs. */
      html {
        background: light-dark(#faf7f2, #12100e);
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Video Stamp needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
