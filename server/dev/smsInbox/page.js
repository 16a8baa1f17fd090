const POLL_INTERVAL_MS = 1000;
const PIN_PATTERN = /(?<![\w-])\d{6}\b/;
/** Captures a link, or a whole answer that the message asks for. */
const ACTIVE_TEXT_PATTERN =
  /(https?:\/\/\S+|\b(?:YES|NO|NDIYO|HAPANA) \d{4}|\b(?:PROBLEM|TATIZO) [A-Z]{3}-\w{4})/;

const clockFormat = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'medium',
  timeStyle: 'short',
  timeZone: 'Africa/Dar_es_Salaam',
});
const conversationList = document.getElementById('conversations');
const errorMessage = document.getElementById('error');
/** Cards are kept between polls, so that a half-typed reply survives. */
const cardsByPhone = new Map();

function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

/** Resolves to true if the server accepted the request. */
async function postJson(url, body) {
  const response = await fetch(url, {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body: JSON.stringify(body),
  });
  errorMessage.hidden = response.ok;
  if (!response.ok) errorMessage.textContent = (await response.json()).message;
  await refreshPage();
  return response.ok;
}

function createActiveText(phone, text) {
  if (text.startsWith('http')) return createElement('a', {href: text, target: '_blank'}, text);
  const onclick = () => postJson('/dev/sms/reply', {phone, text});
  return createElement('button', {className: 'answer', title: 'Send this reply', onclick}, text);
}

function createMessage(phone, {text, isReply}) {
  if (isReply) return createElement('li', {className: 'outgoing'}, text);
  const [pin] = text.match(PIN_PATTERN) ?? [];
  const parts = text
    .split(ACTIVE_TEXT_PATTERN)
    .map((part, index) => (index % 2 ? createActiveText(phone, part) : part));
  const heading = pin ? [createElement('strong', {className: 'pin'}, pin)] : [];
  return createElement('li', {}, ...heading, ...parts);
}

function createCard({phone, formattedPhone}) {
  const template = document.getElementById('conversation-template');
  const card = template.content.firstElementChild.cloneNode(true);
  card.ariaLabel = formattedPhone;
  card.querySelector('h2').textContent = formattedPhone;
  card.querySelector('.switch input').onchange = ({target}) =>
    postJson('/dev/sms/failure', {phone, isFailing: target.checked});
  card.querySelector('form').onsubmit = async event => {
    event.preventDefault();
    const form = event.target;
    if (await postJson('/dev/sms/reply', {phone, text: form.text.value})) form.reset();
  };
  cardsByPhone.set(phone, card);
  return card;
}

function updateCard(conversation) {
  const {phone, role, isFailing, messages} = conversation;
  const card = cardsByPhone.get(phone) ?? createCard(conversation);
  card.dataset.role = role;
  card.querySelector('.role').textContent = role;
  card.querySelector('.switch input').checked = isFailing;
  const messageList = card.querySelector('.messages');
  if (messageList.childElementCount !== messages.length) {
    messageList.replaceChildren(...messages.map(message => createMessage(phone, message)));
  }
  return card;
}

async function refreshPage() {
  const {now, conversations} = await (await fetch('/dev/conversations')).json();
  document.getElementById('clock').textContent = clockFormat.format(new Date(now));
  document.getElementById('empty').hidden = conversations.length > 0;

  const cards = conversations.map(updateCard);
  const currentCards = [...conversationList.children];
  if (cards.length === currentCards.length && cards.every((card, i) => card === currentCards[i])) {
    return;
  }
  const focusedElement = document.activeElement;
  conversationList.replaceChildren(...cards);
  focusedElement.focus({preventScroll: true});
}

async function pollServer() {
  await refreshPage().catch(() => {
    document.getElementById('clock').textContent = 'Server not running';
  });
  setTimeout(pollServer, POLL_INTERVAL_MS);
}

for (const button of document.querySelectorAll('[data-seconds]')) {
  button.onclick = () => postJson('/dev/clock', {advanceSeconds: Number(button.dataset.seconds)});
}
document.getElementById('failure-form').onsubmit = async event => {
  event.preventDefault();
  const form = event.target;
  if (await postJson('/dev/sms/failure', {phone: form.phone.value, isFailing: true})) form.reset();
};
pollServer();
