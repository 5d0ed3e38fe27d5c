<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Nextword preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./index.css" />
  </head>
  <body>
    <!-- The frame gives the app a window of a phone's size. -->
    <iframe title="Nextword" src="/app.html"></iframe>
    <aside id="panel"></aside>
  </body>
</html>
