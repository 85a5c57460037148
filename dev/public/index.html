<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Steady CPR</title>
    <style>
      html,
      body,
      #root {
        display: flex;
        width: 100%;
        height: 100%;
        margin: 0;
        overflow: hidden;
      }

      * {
        scrollbar-width: none;
      }

      /* The notice of a stand-in. */
      output {
        position: fixed;
        top: 8px;
        left: 8px;
        padding: 12px;
        border-radius: 8px;
        background: #222;
        color: #fff;
        font: 13px monospace;
        white-space: pre-wrap;
        pointer-events: none;
      }

      /* A desktop window shows the app at phone size. */
      @media (min-width: 600px) and (pointer: fine), (min-width: 600px) and (pointer: none) {
        body {
          align-items: center;
          justify-content: center;
          background: #d9e0da;
        }

        #root {
          width: 390px;
          max-height: 844px;
          border-radius: 24px;
          box-shadow: 0 16px 48px rgb(0 0 0 / 25%);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
