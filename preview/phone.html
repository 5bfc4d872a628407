<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Running Q</title>
    <link rel="icon" href="../src/assets/logo.png" />
  </head>
  <body>
    <main id="app"></main>
    <section id="banners" aria-label="Notification banners"></section>
    <script type="module" src="./phone/main.js"></script>
  </body>
</html>
