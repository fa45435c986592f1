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
