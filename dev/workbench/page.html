<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Pitlamp workbench</title>
    <link rel="stylesheet" href="/workbench/page.css" />
  </head>
  <body>
    <header>
      <h1>Pitlamp workbench</h1>
      <p role="alert"></p>
      <a href="/" target="pitlamp">Open the app</a>
    </header>
    <main></main>
    <script type="module">
      const main = document.querySelector('main');
      const alert = document.querySelector('[role=alert]');
      const token = document.querySelector('meta[name=pitlamp-dev-token]').content;
      const stopped = () => (alert.textContent = 'The dev process has stopped.');

      // Replaces only what changed, so that focus, a selection and a click under way survive.
      function patch(shown, next) {
        if (shown.isEqualNode(next)) return;
        const isAlike =
          shown.cloneNode().isEqualNode(next.cloneNode()) &&
          shown.childNodes.length === next.childNodes.length;
        if (!isAlike) return shown.replaceWith(next);
        [...next.childNodes].forEach((child, index) => patch(shown.childNodes[index], child));
      }

      async function refresh() {
        const next = main.cloneNode();
        next.innerHTML = await (await fetch('/workbench/panels')).text();
        patch(document.querySelector('main'), next);
      }

      async function run(key) {
        const reply = await fetch(`/workbench/actions?token=${token}`, {
          method: 'POST',
          body: key,
        });
        alert.textContent = await reply.text();
        await refresh();
        document.querySelector(`button[value="${CSS.escape(key)}"]`)?.focus();
      }

      document.addEventListener('click', ({ target }) => {
        if (target.matches('button')) run(target.value).catch(stopped);
      });
      setInterval(() => refresh().catch(stopped), 1000);
      await refresh();
    </script>
  </body>
</html>
