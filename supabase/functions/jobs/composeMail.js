import { html } from 'hono/html';
import { describeNotice } from '../_shared/rules/notices/describeNotice.js';

// The button is named after the first part of the path that it opens.
const WORDING = {
  en: {
    buttons: {
      e: 'See the event',
      tickets: 'See my tickets',
      hosting: 'Open my dashboard',
      identity: 'Verify my identity',
      support: 'Open support',
      inbox: 'Open Lampion',
    },
    tagline: 'Go out. Host. Meet.',
    footer: 'This message is about your Lampion account. Choose what you hear about in Settings.',
  },
  fr: {
    buttons: {
      e: 'Voir l’événement',
      tickets: 'Voir mes billets',
      hosting: 'Ouvrir mon tableau de bord',
      identity: 'Vérifier mon identité',
      support: 'Ouvrir l’assistance',
      inbox: 'Ouvrir Lampion',
    },
    tagline: 'Sortez. Recevez. Rencontrez.',
    footer: 'Ce message concerne votre compte Lampion. Choisissez vos notifications dans les réglages.',
  },
};

// Mail readers want tables and inline styles. `html` escapes every value that it is given.
// prettier-ignore
const page = ({ language, title, body, link, button, tagline, footer }) => html`<!doctype html>
<html lang="${language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="dark">
  <title>${title}</title>
</head>
<body style="margin:0;background:#0C1124">
  <table role="presentation" width="100%" bgcolor="#0C1124"><tr><td align="center" style="padding:32px 16px">
    <table role="presentation" width="100%"
      style="max-width:520px;table-layout:fixed;overflow-wrap:break-word;font:17px/26px Helvetica,Arial,sans-serif">
      <tr><td style="padding:0 4px 20px;font:bold 24px/30px Georgia,serif;color:#F6A94A">Lampion</td></tr>
      <tr><td bgcolor="#151C36" style="padding:24px;border:1px solid #273156;border-radius:16px;color:#F5F3EE">
        <h1 style="margin:0 0 12px;font:bold 24px/30px Georgia,serif">${title}</h1>
        ${body.split('\n').map((paragraph) => html`<p style="margin:0 0 12px">${paragraph}</p>`)}
        <a href="${link}" style="display:inline-block;margin-top:12px;padding:12px 24px;border-radius:12px;
          background:#F6A94A;color:#0C1124;font-size:15px;font-weight:bold;text-decoration:none">${button}</a>
      </td></tr>
      <tr><td style="padding:20px 4px 0;font-size:13px;line-height:20px;color:#A9B1C9">
        <strong>${tagline}</strong><br>${footer}
      </td></tr>
    </table>
  </td></tr></table>
</body>
</html>`;

export function composeMail({ id, kind, data, createdAt, to, language, homeZone }) {
  const { title, body, path } = describeNotice({ kind, data }, language, homeZone);
  const { buttons, tagline, footer } = WORDING[language];
  const button = buttons[path.split('/')[1]];
  const link = new URL(path, Deno.env.get('WEB_URL'));
  return {
    // The same at every try, which lets a mailbox drop the copy if a worker died just after sending.
    messageId: `<notice.${id}.${Date.parse(createdAt)}@${link.hostname}>`,
    to,
    subject: title,
    text: `${title}\n\n${body}\n\n${button}\n${link}\n\n-- \nLampion. ${tagline}\n${footer}\n`,
    html: String(page({ language, title, body, link: link.href, button, tagline, footer })),
  };
}
