<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <title>Pourbook seed page</title>
    <link rel="icon" href="data:," />
    <script type="module" src="./seed.ts"></script>
  </head>
</html>
