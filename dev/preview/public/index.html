<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tuiqiao preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/controlPanel.css" />
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/preview/controlPanelEntry.bundle?platform=web"></script>
  </body>
</html>
