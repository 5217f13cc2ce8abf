<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Pourbook preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./panel/panel.css" />
  </head>
  <body>
    <main><iframe id="phone" title="Pourbook" src="/app.html"></iframe></main>
    <aside aria-label="Preview controls">
      <h1>Pourbook</h1>
      <p>
        The phone app’s own screens, in your browser. What you enter stays in
        this browser until you sign in.
      </p>

      <h2 id="library-heading">Library</h2>
      <fieldset id="library" aria-labelledby="library-heading">
        <button id="sample" class="pill primary">Load a sample bar</button>
        <button id="large" class="pill">Load 5,000 recipes</button>
        <button id="erase" class="pill danger">Erase everything</button>
        <p id="status" role="status">
          The sample bar has a stocked Pantry, classic drinks and a priced menu.
        </p>
      </fieldset>

      <h2 id="phone-heading">Phone</h2>
      <fieldset aria-labelledby="phone-heading">
        <label>
          <span>Go offline <small>As in a cellar with no signal</small></span>
          <input id="offline" type="checkbox" role="switch" />
        </label>
        <label>
          <span
            >Deny permissions <small>Refuse the camera and photos</small></span
          >
          <input id="deny-permissions" type="checkbox" role="switch" />
        </label>
        <label>
          <span>Fill the storage <small>Every save fails</small></span>
          <input id="full-storage" type="checkbox" role="switch" />
        </label>
        <label>
          <span>AI stand-in <small>How it treats each request</small></span>
          <select id="model-fault" disabled>
            <option value="">Answer</option>
            <option value="refuse">Refuse</option>
            <option value="stall">Stall</option>
            <option value="nonsense">Nonsense</option>
          </select>
        </label>
      </fieldset>

      <h2 id="mailbox-heading">Mailbox</h2>
      <section id="mailbox" aria-labelledby="mailbox-heading">
        <div id="messages" aria-live="polite"></div>
        <p>Codes to confirm an address or reset a password arrive here.</p>
      </section>

      <p>
        Light and dark follow your system.
        <a href="/app.html">Open the app without the frame</a>
      </p>
    </aside>
    <script type="module" src="./panel/panel.ts"></script>
  </body>
</html>
