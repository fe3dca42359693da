<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#133E87" />
    <title>Sweepline</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="/console.ts"></script>
  </body>
</html>
