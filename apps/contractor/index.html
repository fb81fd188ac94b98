<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <script>
      // Asks for the work list while the rest of this file is still on its way.
      var firstOpening = new XMLHttpRequest()
      firstOpening.open("POST", "/api/visits")
      firstOpening.setRequestHeader("Content-Type", "application/json")
      firstOpening.send(JSON.stringify({ token: location.hash.slice(1) }))
    </script>
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="description" content="See what needs fixing and send back photos. No app needed." />
    <link rel="icon" href="../../packages/theme/mark.svg?inline" />
    <title>Your work list · FixVouch</title>
  </head>
  <body>
    <noscript>Turn on JavaScript to see your work list.</noscript>
    <div id="root"></div>
    <script type="module" src="/src/main.tsx"></script>
  </body>
</html>
