<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <link rel="icon" href="data:," />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #090a0c;
        user-select: none;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      dialog {
        box-sizing: border-box;
        width: min(420px, 100vw - 32px);
        padding: 16px;
        border: 1px solid #383c44;
        border-radius: 18px;
        background: #15171a;
        color: #f5f6f7;
        font:
          15px Inter_500Medium,
          sans-serif;
      }
      dialog::backdrop {
        background: #000a;
      }
      dialog form {
        display: grid;
        gap: 10px;
      }
      dialog h1,
      dialog p {
        margin: 0;
        font: inherit;
      }
      dialog h1 {
        font-size: 20px;
      }
      dialog p {
        color: #a9adb6;
      }
      dialog button,
      dialog input {
        min-width: 0;
        min-height: 44px;
        padding: 0 14px;
        border: 0;
        border-radius: 12px;
        background: #23262b;
        color: inherit;
        font: inherit;
      }
      dialog .primary {
        background: #d2f65a;
        color: #0d1003;
      }
      dialog nav {
        display: grid;
        align-content: start;
        height: min(176px, 22vh);
        overflow: auto;
      }
      dialog nav button {
        background: none;
        text-align: left;
      }
      /* A covered screen keeps its layout, as on a phone. In one without a size, a list mounts every row. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
