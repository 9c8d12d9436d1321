import { formatMoney, getTextDirection } from '@nosenote/domain';
import { getTranslator } from '../locales/index.js';

const HTML_ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

/** A template tag that escapes every interpolated value. */
function escapeValues(strings, ...values) {
  const escapedValues = values.map(value =>
    value.replace(/[&<>"']/g, character => HTML_ENTITIES[character])
  );
  return String.raw({ raw: strings }, ...escapedValues);
}

// Mail clients drop style sheets and the attributes of <html>, hence tables and inline styles.
function renderHtml(content, language) {
  const direction = getTextDirection(language);
  return escapeValues`<!doctype html>
<html lang="${language}" dir="${direction}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${content.subject}</title>
</head>
<body style="margin:0;background:#FEDFCE">
<table role="presentation" lang="${language}" dir="${direction}" width="100%" style="background:#FEDFCE">
<tr><td align="center" style="padding:32px 16px">
  <table role="presentation" width="100%" style="max-width:520px;color:#3E3E3E;font:16px/1.5 Roboto,Helvetica,Arial,sans-serif">
    <tr><td style="padding:0 24px 16px;color:#9A4A00;font-size:22px;font-weight:bold">Nosenote</td></tr>
    <tr><td style="padding:32px 24px;background:#FFFFFF;border-radius:18px">
      <h1 style="margin:0 0 8px;font-size:28px;line-height:1.3">${content.heading}</h1>
      <p style="margin:0 0 24px">${content.introduction}</p>
      <div style="padding:24px 16px;background:#F7BA53;border-radius:18px;text-align:center">
        <p style="margin:0;font-size:14px">${content.amountLabel}</p>
        <p style="margin:0 0 16px;font-size:34px;font-weight:bold">${content.amount}</p>
        <p style="margin:0 0 4px;font-size:14px">${content.codeLabel}</p>
        <p dir="ltr" style="margin:0;padding:12px;background:#FFFFFF;border-radius:12px;font:bold 18px Menlo,Consolas,monospace;word-break:break-all">${content.code}</p>
      </div>
      <p style="margin:24px 0 8px">${content.advice}</p>
      <p style="margin:0">${content.help}</p>
    </td></tr>
    <tr><td style="padding:16px 24px 0;color:#585858;font-size:14px">${content.organisation}</td></tr>
  </table>
</td></tr>
</table>
</body>
</html>`;
}

function renderText(content) {
  return [
    content.heading,
    content.introduction,
    `${content.amountLabel}\n${content.amount}`,
    `${content.codeLabel}\n${content.code}`,
    content.advice,
    content.help,
    content.organisation,
  ].join('\n\n');
}

/** Builds `{ to, subject, text, html }` in the participant's language. */
export function buildGiftCardMail(config, { language, payoutEmail }, giftCard) {
  const t = getTranslator(language);
  const awardKey = giftCard.awards.length > 1 ? 'both' : giftCard.awards[0];
  const content = {
    subject: t('giftCardMail.subject'),
    heading: t('giftCardMail.heading'),
    introduction: t(`giftCardMail.introduction.${awardKey}`),
    amountLabel: t('giftCardMail.amountLabel'),
    amount: formatMoney(giftCard.amount, giftCard.currency, language),
    codeLabel: t('giftCardMail.codeLabel'),
    code: giftCard.code,
    advice: t('giftCardMail.advice'),
    help: t('giftCardMail.help', { contactEmail: config.studyContactEmail }),
    organisation: config.studyOrganisation,
  };
  return {
    to: payoutEmail,
    subject: content.subject,
    text: renderText(content),
    html: renderHtml(content, language),
  };
}
