<!doctype html>
<html lang="zh-Hans">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, user-scalable=no"
    />
    <title>Tuiqiao</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/phone.css" />
  </head>
  <body>
    <div id="root"></div>
    <script src="/sqlite3.js"></script>
    <script>
      // SQLite would warn that its OPFS backend, which the preview does not use, is unavailable.
      window.sqlite3ApiConfig = { warn: console.debug };

      // `?build=production` loads the optimized bundle, for benchmarks.
      const isProduction =
        new URLSearchParams(location.search).get('build') === 'production';
      const script = document.createElement('script');
      script.src = `/dev/preview/phoneEntry.bundle?platform=web${isProduction ? '&dev=false&minify=true' : ''}`;
      document.body.append(script);
    </script>
  </body>
</html>
