<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Marzano preview</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A phone draws no focus ring around a text field. */
      input,
      textarea {
        outline: none;
      }
    </style>
    <!-- Not imported, because Metro cannot bundle canvaskit.js for a phone. -->
    <script src="/canvaskit.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
