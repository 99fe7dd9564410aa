<!doctype html>
<html lang="ru">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Календула</title>
    <link rel="icon" href="../assets/images/logo.png" />
    <script type="module" src="./src/main.jsx"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
