<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Yearbook Planner</title>
    <meta name="theme-color" content="#e8ebf7" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#1e1e24" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="./assets/favicon.png" />
    <link rel="apple-touch-icon" href="/icons/touch180.png" />
    <script type="module" src="/index.web.ts"></script>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #e8ebf7;
      }
      #root {
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #1e1e24;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Yearbook Planner needs JavaScript.</noscript>
    <div id="root" role="main"></div>
  </body>
</html>
