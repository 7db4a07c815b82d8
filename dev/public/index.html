<!doctype html>
<!--
  The browser preview has its own entry point, because the phone's adapters do not bundle for the
  web. Expo inserts the development build's entry point before the closing body tag, so this page
  omits that optional tag.
-->
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tallykeep</title>
    <link rel="icon" href="data:," />
    <style>
      html, body, #root { height: 100%; margin: 0; overflow: hidden; }
      #root { display: flex; }
      .__expo_fast_refresh { display: none !important; }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/browser/index.bundle?platform=web&dev=true&hot=false&lazy=true" defer></script>
