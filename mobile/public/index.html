<!doctype html>
<html lang="de">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#1c1c1c" media="(prefers-color-scheme: dark)" />
    <meta name="theme-color" content="#f7f0e2" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <title>Debei</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background-color: #f7f0e2;
        color: #311c0c;
      }
      #root {
        display: flex;
      }
      /* Toasts wait below the frame, and a box that only hides its overflow can still be scrolled. */
      #root main {
        overflow: clip;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background-color: #1c1c1c;
          color: #f7f0e2;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
