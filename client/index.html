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
      /* The server adds this to an invitation's page. It shows until the app draws. */
      #invitation {
        position: fixed;
        inset: 0;
        display: flex;
        flex-direction: column;
        align-items: center;
        justify-content: safe center;
        gap: 12px;
        box-sizing: border-box;
        max-width: 448px;
        margin: auto;
        padding: 8px 24px 24px;
        overflow: auto;
        overflow-wrap: anywhere;
        background: inherit;
        color: #000;
        font:
          1rem/1.5 -apple-system,
          "Segoe UI",
          Roboto,
          Helvetica,
          Arial,
          sans-serif;
        text-align: center;
      }
      #root:not(:empty) ~ #invitation {
        display: none;
      }
      #invitation * {
        margin: 0;
      }
      #invitation h1 {
        font-size: 1.875rem;
        font-weight: 800;
        line-height: 1.2;
      }
      #invitation h2 {
        font-size: 1.125rem;
        font-weight: 700;
        line-height: 1.5rem;
      }
      #invitation small {
        display: block;
        font-size: 0.875rem;
        line-height: 1.25rem;
      }
      #invitation :is(p, small, footer) {
        color: #3b4658;
      }
      #invitation section {
        align-self: stretch;
        margin-top: 12px;
        padding: 16px;
        border-radius: 16px;
        background: #acbed8;
      }
      /* As high as the form that takes its place, so that nothing jumps. */
      #invitation footer {
        flex: 0 1 232px;
        padding-top: 16px;
      }
      @media (scripting: none) {
        #invitation footer span {
          display: none;
        }
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #1e1e24;
        }
        #invitation {
          color: #fff;
        }
        #invitation :is(p, small, footer) {
          color: #c3cbda;
        }
        #invitation section {
          background: #3a4c5d;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Yearbook Planner needs JavaScript.</noscript>
    <div id="root" role="main"></div>
  </body>
</html>
