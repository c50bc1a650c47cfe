<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Gapwise preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./app.css" />
    <link rel="stylesheet" href="./page/page.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./pageEntry.tsx"></script>
  </body>
</html>
