<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta
      name="description"
      content="An alarm clock that can demand an NFC tag, kept away from the bed, before it stops."
    />
    <meta name="color-scheme" content="light dark" />
    <!-- The browser itself refuses any request to another origin. -->
    <meta http-equiv="Content-Security-Policy" content="default-src 'self' blob: data: 'unsafe-inline' 'unsafe-eval'" />
    <meta name="theme-color" content="#ECEBE6" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#141518" media="(prefers-color-scheme: dark)" />
    <link rel="icon" href="./icon.svg" type="image/svg+xml" />
    <title>NFC Alarm Clock</title>
    <style>
      html {
        background: #ecebe6;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #141518;
        }
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>The alarm clock needs JavaScript. Turn it on for this page, then reload.</noscript>
    <div id="root"></div>
  </body>
</html>
