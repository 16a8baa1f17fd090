<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>SMS inbox · Kabidhi development</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/dev/page.css" />
    <script type="module" src="/dev/page.js"></script>
  </head>
  <body>
    <header>
      <svg width="44" height="44" viewBox="0 0 40 40" aria-hidden="true">
        <rect width="40" height="40" rx="11" fill="#4f46e5" />
        <path d="M20 7 31.5 13.5v13L20 33 8.5 26.5v-13z" fill="#fff" />
        <path d="m15 20.3 3.5 3.5 6.7-7.3" fill="none" stroke="#4f46e5" stroke-width="2.6" />
      </svg>
      <div class="title">
        <h1>SMS inbox</h1>
        <p>Play the carrier and the buyer. Every SMS arrives here, and none is really sent.</p>
      </div>
      <div class="clock" role="group" aria-label="Server clock">
        <p><span class="label">Server clock</span><time id="clock"></time></p>
        <button data-seconds="960" title="A PIN expires">+16 min</button>
        <button data-seconds="86400" title="An ETA passes">+1 day</button>
        <button data-seconds="172800" title="A cancellation request expires">+48 h</button>
      </div>
    </header>

    <main>
      <form id="failure-form" class="toolbar">
        <label for="failure-phone">Make SMS fail for a number that is not listed</label>
        <input id="failure-phone" name="phone" type="tel" placeholder="0712 345 678" required />
        <button>Make it fail</button>
      </form>
      <p id="error" class="error" role="alert" hidden></p>
      <section id="empty" class="empty" hidden>
        <h2>No SMS yet</h2>
        <p>In the app, open a parcel and tap Hand to carrier. The carrier's PIN appears here.</p>
      </section>
      <div id="conversations" class="conversations"></div>
    </main>

    <template id="conversation-template">
      <article class="conversation">
        <div class="contact">
          <div class="identity">
            <span class="role"></span>
            <h2></h2>
          </div>
          <label class="switch">SMS fails <input type="checkbox" role="switch" /></label>
        </div>
        <form class="reply">
          <input name="text" aria-label="Reply" placeholder="Reply" autocomplete="off" required />
          <button class="primary">Send</button>
        </form>
        <ol class="messages" tabindex="0" aria-label="Messages, newest first"></ol>
      </article>
    </template>
  </body>
</html>
