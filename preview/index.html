<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Running Q Community demo</title>
    <link rel="icon" href="../src/assets/logo.png" />
  </head>
  <body>
    <main id="stage"></main>
    <script type="module" src="./stage/main.tsx"></script>
  </body>
</html>
