import { BRAND_COLORS } from '../../brand.js';
import type { MailMessage } from '../../adapters/mail/mailer.js';
import type { Config } from '../../config.js';
import { renderHtml, type Html } from '../../utils/html.js';
import type { Message } from './notifications.schemas.js';
import { formatFooter, renderBrandedPage } from './renderBrandedPage.js';

function renderDetails(details: NonNullable<Message['details']>): Html | undefined {
  if (details.length === 0) return undefined;
  const cellStyle = `padding:10px 0;border-top:1px solid ${BRAND_COLORS.divider};font-size:14px;vertical-align:top`;
  const rows = details.map(
    ({ label, value }) =>
      renderHtml`<tr>
        <td style="${cellStyle};width:40%;color:${BRAND_COLORS.secondary}">${label}</td>
        <td style="${cellStyle};text-align:right;font-weight:600">${value}</td>
      </tr>`,
  );
  return renderHtml`<table cellpadding="0" cellspacing="0" style="width:100%;margin-bottom:16px;table-layout:fixed">
    ${rows}
  </table>`;
}

export function renderMail(message: Message, config: Config): Omit<MailMessage, 'to'> {
  const { title, body, details = [], footnote } = message;
  const button = { label: message.buttonLabel ?? 'Open in Tallycrate', url: config.PUBLIC_BASE_URL + message.path };
  const footer = formatFooter(config);
  const detailLines = details.map(({ label, value }) => `${label}: ${value}`).join('\n');
  return {
    subject: title.replace(/\s+/g, ' '),
    html: renderBrandedPage(config, { title, body, details: renderDetails(details), button, footnote }),
    text: [title, body, detailLines, `${button.label}: ${button.url}`, footnote, footer].filter(Boolean).join('\n\n'),
  };
}
