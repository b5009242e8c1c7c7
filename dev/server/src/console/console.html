<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dev console · Bus Ticket Counter</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        font:
          16px/1.4 system-ui,
          sans-serif;
        max-width: 720px;
        margin: 24px auto;
        padding: 0 16px;
        background: #f3f5f9;
        color: #0f1b2d;
      }
      section {
        background: #fff;
        border-radius: 16px;
        padding: 4px 16px;
        margin: 16px 0;
      }
      article {
        border-top: 1px solid #dfe4ec;
        padding: 12px 0;
      }
      p {
        margin: 0;
        white-space: pre-wrap;
        overflow-wrap: anywhere;
      }
      button {
        font: inherit;
        font-weight: 600;
        margin: 8px 8px 0 0;
        padding: 10px 14px;
        border: 0;
        border-radius: 12px;
        background: #e7eeff;
        color: #1d4ed8;
        cursor: pointer;
      }
    </style>
  </head>
  <body>
    <h1>Dev console</h1>
    <main></main>
    <script type="module">
      const REFRESH_INTERVAL_MS = 3000;

      function createElement(tagName, ...children) {
        const element = document.createElement(tagName);
        element.append(...children);
        return element;
      }

      function renderAction({ label, path, body }) {
        const button = createElement('button', label);
        button.onclick = async () => {
          await fetch(path, {
            method: 'POST',
            headers: { 'content-type': 'application/json' },
            body: JSON.stringify(body),
          });
          await refreshPanels();
        };
        return button;
      }

      function renderRow({ text, actions }) {
        return createElement('article', createElement('p', text), ...actions.map(renderAction));
      }

      function renderPanel({ title, rows }) {
        const visibleRows = rows.length > 0 ? rows : [{ text: 'None yet.', actions: [] }];
        return createElement('section', createElement('h2', title), ...visibleRows.map(renderRow));
      }

      async function refreshPanels() {
        const panels = await (await fetch('/dev/panels')).json();
        document.querySelector('main').replaceChildren(...panels.map(renderPanel));
      }

      setInterval(refreshPanels, REFRESH_INTERVAL_MS);
      await refreshPanels();
    </script>
  </body>
</html>
