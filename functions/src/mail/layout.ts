import {html} from 'hono/html';

/** The content of an e-mail. Every string is plain text, and is escaped in the HTML part. */
export interface MailContent {
  heading: string;
  paragraphs: string[];
  /** A short value shown large, such as a sign-in code. */
  highlight?: string;
  figures?: {label: string; value: string}[];
  action?: {label: string; url: string};
  /** Why the recipient gets this e-mail. */
  footer: string;
  footerLink?: {label: string; url: string};
}

function renderText({
  heading,
  paragraphs,
  highlight,
  figures,
  action,
  footer,
  footerLink,
}: MailContent): string {
  return [
    heading,
    ...paragraphs,
    highlight,
    figures?.map(({label, value}) => `${label}: ${value}`).join('\n'),
    action && `${action.label}: ${action.url}`,
    footer,
    footerLink && `${footerLink.label}: ${footerLink.url}`,
  ]
    .filter(Boolean)
    .join('\n\n');
}

function renderHtml({
  heading,
  paragraphs,
  highlight,
  figures,
  action,
  footer,
  footerLink,
}: MailContent): string {
  const figureRows = figures?.map(
    ({label, value}) =>
      html`<tr>
        <td style="padding:10px 0;border-top:1px solid #E5E7EB;color:#4B5563">${label}</td>
        <td align="right" style="padding:10px 0;border-top:1px solid #E5E7EB;font-weight:600">${value}</td>
      </tr>`,
  );
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
      </head>
      <body
        style="margin:0;padding:24px 16px;background:#F4F5F7;color:#111827;font:16px/1.5 Poppins,Arial,sans-serif">
        <div style="max-width:520px;margin:0 auto">
          <div
            style="padding:18px 24px;border-radius:20px 20px 0 0;background:#065F46;color:#FFFFFF;font-weight:700">
            Fieldwatt
          </div>
          <div style="padding:24px;border-radius:0 0 20px 20px;background:#FFFFFF;overflow-wrap:anywhere">
            <h1 style="margin:0 0 12px;font-size:22px;line-height:1.3">${heading}</h1>
            ${paragraphs.map(paragraph => html`<p style="margin:0 0 16px;color:#4B5563">${paragraph}</p>`)}
            ${highlight && html`<p style="margin:0 0 16px;font-size:36px;font-weight:700;letter-spacing:6px">${highlight}</p>`}
            ${
              figureRows &&
              html`<table width="100%" cellspacing="0" style="margin:0 0 16px">
                ${figureRows}
              </table>`
            }
            ${action && html`<a href="${action.url}" style="display:inline-block;padding:14px 28px;border-radius:26px;background:#10B981;color:#0A0E1A;font-weight:600;text-decoration:none">${action.label}</a>`}
          </div>
          <p style="margin:16px 24px;color:#636B78;font-size:13px">
            ${footer}
            ${footerLink && html`<a href="${footerLink.url}" style="color:#047857">${footerLink.label}</a>`}
          </p>
        </div>
      </body>
    </html>`.toString();
}

/** Renders both parts of an e-mail in the layout that all of them share. */
export function renderMail(content: MailContent): {html: string; text: string} {
  return {html: renderHtml(content), text: renderText(content)};
}
