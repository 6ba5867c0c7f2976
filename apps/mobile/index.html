<!doctype html>
<html lang="es">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#F4F7F7" />
    <title>Equine Veterinary Clinic</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        background: #f4f7f7;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* The style reset makes an empty field too pale to read in the sun. */
      input:placeholder-shown,
      textarea:placeholder-shown {
        color: #4d5c61 !important;
      }
      :focus-visible {
        outline: 2px solid #292929;
        outline-offset: -2px;
      }
      input:focus-visible,
      textarea:focus-visible {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>Esta aplicación necesita JavaScript. This app needs JavaScript.</noscript>
    <div id="root"></div>
    <script type="module" src="/index.ts"></script>
  </body>
</html>
