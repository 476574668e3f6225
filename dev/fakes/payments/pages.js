import { html, raw } from 'hono/html';
import { color, tint } from '../../../lib/theme/tokens.js';
import { formatMoney } from '../../../supabase/functions/_shared/rules/money.js';
import { isPayable } from './card.js';
import { WORDING } from './wording.js';

const STYLE = `<style>
  * { box-sizing: border-box; margin: 0 }
  body { display: grid; place-items: center; min-height: 100dvh; padding: 24px 16px;
    background: ${color.page}; color: ${color.text}; font: 15px/22px Inter, system-ui, sans-serif }
  main, form { display: grid; gap: 12px; width: 100%; max-width: 420px }
  mark { justify-self: start; padding: 4px 10px; border-radius: 8px; font-size: 13px; font-weight: 600;
    background: ${tint.waiting}; color: ${color.waiting} }
  h1 { font: 600 30px/36px Fraunces, Georgia, serif }
  p, dt, small { color: ${color.secondary} }
  small { margin-top: 12px; font-size: 13px; text-align: center }
  dl { margin: 12px 0; padding: 0 16px; border-radius: 16px; background: ${color.card} }
  dl div { display: flex; justify-content: space-between; gap: 24px; padding: 16px 0 }
  dl div + div { border-top: 1px solid ${color.hairline} }
  dd { font-weight: 600; text-align: right; overflow-wrap: anywhere }
  button, a { padding: 12px 16px; border: 1px solid ${color.outline}; border-radius: 12px; background: none;
    color: inherit; font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer }
  button:first-child, a { border-color: ${color.lantern}; background: ${color.lantern}; color: ${color.page} }
  button:active, a:active { opacity: 0.7 }
</style>`;

const page = (language, title, lead, content) =>
  html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title} · ${WORDING[language].test}</title>
        ${raw(STYLE)}
      </head>
      <body>
        <main>
          <mark>${WORDING[language].test}</mark>
          <h1>${title}</h1>
          <p>${lead}</p>
          ${content}
          <small>${WORDING[language].footer}</small>
        </main>
      </body>
    </html>`;

const fact = ([name, value]) =>
  value &&
  html`<div>
    <dt>${name}</dt>
    <dd>${value}</dd>
  </div>`;
const facts = (...rows) => html`<dl>${rows.map(fact)}</dl>`;

const choice = ([value, label]) => html`<button name="outcome" value="${value}">${label}</button>`;
const choices = (...buttons) => html`<form method="post">${buttons.map(choice)}</form>`;

export function paymentPage(intent) {
  const { language = 'fr', description, amountCents, status } = intent;
  const words = WORDING[language].payment;
  const total = formatMoney(amountCents, language);
  return page(language, words.title, words[status], [
    facts([words.order, description], [words.card, '•••• 4242'], [words.total, total]),
    isPayable(intent) && choices(['success', `${words.pay} ${total}`], ['decline', words.decline]),
  ]);
}

export function onboardingPage({ language }, { legalName }) {
  const words = WORDING[language].onboarding;
  return page(language, words.title, words.lead, [
    facts([words.holder, legalName], [words.country, 'France'], [words.iban, 'FR76 •••• •••• 0189']),
    choices(...['active', 'pending', 'restricted'].map((status) => [status, words[status]])),
  ]);
}

export function spentLinkPage({ language, returnUrl }) {
  const words = WORDING[language].onboarding;
  return page(language, words.spentTitle, words.spentLead, html`<a href="${returnUrl}">${words.back}</a>`);
}
