<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./controlPanel.css" />
    <title>Okolo preview</title>
  </head>
  <body>
    <iframe id="phone" title="Okolo" src="./app.html" allow="autoplay"></iframe>
    <aside id="controls"></aside>
    <script type="module" src="./ControlPanel.tsx"></script>
  </body>
</html>
