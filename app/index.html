<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta
      name="theme-color"
      content="#F2F2F6"
      media="(prefers-color-scheme: light)"
    />
    <meta
      name="theme-color"
      content="#000000"
      media="(prefers-color-scheme: dark)"
    />
    <link rel="icon" href="/icon.svg" />
    <title>Dispensary Inventory</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="/src/browser/main.tsx"></script>
  </body>
</html>
