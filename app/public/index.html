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
      content="Places to eat, rated by people who paid the bill."
    />
    <title>Morselway</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #4353d9;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Morselway needs JavaScript.</noscript>
    <main id="root"></main>
  </body>
</html>
