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

      /* Gesture Handler disables the browser's scrolling on its views. On a phone, a drag on a sheet's control scrolls the sheet. */
      [role='dialog'] * {
        touch-action: pan-y !important;
      }

      /* A phone's text input has no intrinsic width and no focus ring. */
      input,
      textarea {
        min-width: 0;
        outline: none;
      }

      /* React Native Web draws a small switch and ignores its thumb colour. This gives its track and thumb a phone's look. */
      div:has(> input[role='switch']) {
        width: 51px !important;
        height: 31px !important;

        > div:nth-child(1) {
          height: 100%;
          border-radius: 16px !important;
        }

        > div:nth-child(2) {
          top: 5.5px;
          translate: 5.5px;
          scale: 1.35;
          background-color: #fff !important;
        }

        &:has(> :checked) > div:nth-child(2) {
          translate: -5.5px;
        }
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
