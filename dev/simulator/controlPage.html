<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Swathline simulator</title>
    <style>
      :root {
        color-scheme: light dark;
        --border: light-dark(#e4e4e7, #333338);
      }
      body {
        margin: 24px;
        background: light-dark(#fafafa, #09090b);
        font:
          14px/1.4 system-ui,
          sans-serif;
      }
      h1,
      h2 {
        margin: 0;
      }
      p,
      dt {
        color: light-dark(#52525b, #a1a1aa);
      }
      p {
        margin: 4px 0 16px;
      }
      main {
        display: grid;
        grid-template-columns: repeat(auto-fill, minmax(min(480px, 100%), 1fr));
        gap: 16px;
        align-items: start;
      }
      section {
        padding: 16px;
        border: 1px solid var(--border);
        border-radius: 16px;
        background: light-dark(#fff, #18181b);
      }
      dl {
        display: grid;
        grid-template-columns: auto 1fr;
        gap: 6px 16px;
        align-items: center;
        margin: 0;
      }
      dd {
        display: flex;
        flex-wrap: wrap;
        gap: 6px;
        margin: 0;
      }
      button {
        padding: 7px 12px;
        border: 1px solid var(--border);
        border-radius: 999px;
        background: none;
        font: inherit;
        cursor: pointer;
      }
      button::first-letter {
        text-transform: uppercase;
      }
      button[aria-pressed='true'] {
        border-color: #155dfc;
        background: #155dfc;
        color: #fff;
      }
    </style>
  </head>
  <body>
    <h1>Swathline simulator</h1>
    <p>These fake robots answer the app's Bluetooth and report to the real server.</p>
    <main></main>
    <script type="module">
      function createElement(tagName, properties, ...children) {
        const element = Object.assign(document.createElement(tagName), properties);
        element.append(...children);
        return element;
      }

      function renderButton(panelId, { label, isSelected }) {
        const onclick = () =>
          fetch(`/panels/${panelId}/${label}`, { method: 'POST' }).then(refreshPage);
        return createElement('button', { ariaPressed: isSelected, onclick }, label);
      }

      function renderPanel({ id, title, summary, controls }) {
        const rows = [...Map.groupBy(controls, ({ group }) => group)].flatMap(
          ([group, members]) => [
            createElement('dt', {}, group),
            createElement('dd', {}, ...members.map((control) => renderButton(id, control))),
          ],
        );
        return createElement(
          'section',
          { ariaLabel: id },
          createElement('h2', {}, title),
          createElement('p', {}, summary),
          createElement('dl', {}, ...rows),
        );
      }

      let renderedJson = '';

      async function refreshPage() {
        const json = await (await fetch('/panels')).text();
        if (json === renderedJson) return;
        renderedJson = json;
        document.querySelector('main').replaceChildren(...JSON.parse(json).map(renderPanel));
      }

      refreshPage();
      setInterval(refreshPage, 1000);
    </script>
  </body>
</html>
