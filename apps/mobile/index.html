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
      /* A veil over the control's own colour, so that one rule serves every control under a mouse. */
      @media (hover: hover) {
        [role][tabindex="0"]:not([role="dialog"], [role="cell"] > *, input, textarea):hover,
        [role="row"][tabindex]:hover {
          box-shadow: inset 0 0 0 100vmax rgb(41 41 41 / 5%);
        }
      }
      @media (prefers-reduced-motion: no-preference) {
        [role][tabindex] {
          transition: 200ms ease-out;
          transition-property: background-color, border-color, box-shadow, opacity;
        }
        [role][tabindex]:active {
          transition-duration: 0s;
        }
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
