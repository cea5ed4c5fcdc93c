<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="referrer" content="strict-origin" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #000e3d;
      }
      #root {
        display: flex;
      }
      /* The one blue that stands out on the navy frame and on the page alike. */
      :focus-visible {
        outline: 2px solid #4a6cff;
        outline-offset: 2px;
      }
      /* A field of several lines grows with its text, as it does on a phone. */
      textarea {
        field-sizing: content;
      }
      /* A field's frame shows its focus, and a ring around the current row shows a grid's. */
      [role='grid']:focus-visible,
      input:focus-visible,
      textarea:focus-visible {
        outline: none;
      }
      /* Rows have a fixed size. React Native for Web would give each of their views a paint layer. */
      [role='grid'] [role='row'] {
        contain: strict;
      }
      [role='grid'] [role='row'] * {
        position: static;
        z-index: auto;
      }
    </style>
  </head>
  <body>
    <noscript style="color: #fefefe"
      >Liniya needs JavaScript. Для роботи Liniya потрібен JavaScript.</noscript
    >
    <div id="root"></div>
  </body>
</html>
