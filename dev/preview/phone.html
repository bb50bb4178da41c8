<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <title>Karatline preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100vh;
        margin: 0;
        background: #dfe4e6;
      }

      iframe {
        width: 390px;
        height: min(844px, 100vh - 48px);
        border: 10px solid #10191b;
        border-radius: 48px;
      }
    </style>
  </head>
  <body>
    <iframe title="Karatline" src="./"></iframe>
  </body>
</html>
