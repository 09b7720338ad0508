import { escapeUTF8 } from 'entities';

export interface MailContent {
  subject: string;
  introduction: string;
  sections?: { title: string; text: string }[];
  actionLabel: string;
  actionUrl: string;
  code?: string;
  footnote: string;
  footerLink?: { label: string; url: string };
}

const CODE_INTRODUCTION = 'Or type this code in the app:';

export function renderMailText({
  introduction,
  sections = [],
  actionLabel,
  actionUrl,
  code,
  footnote,
  footerLink,
}: MailContent): string {
  const codeParagraphs = code ? [`${CODE_INTRODUCTION} ${code}`] : [];
  return [
    introduction,
    ...sections.map(({ title, text }) => `${title}\n${text}`),
    `${actionLabel}: ${actionUrl}`,
    ...codeParagraphs,
    footerLink ? `${footnote} ${footerLink.label}: ${footerLink.url}` : footnote,
  ].join('\n\n');
}

export function renderMailHtml({
  introduction,
  sections = [],
  actionLabel,
  actionUrl,
  code,
  footnote,
  footerLink,
}: MailContent): string {
  const codeParagraph = code
    ? `<p>${CODE_INTRODUCTION}<br><strong style="font-size:28px;letter-spacing:4px">${escapeUTF8(code)}</strong></p>`
    : '';
  const sectionParagraphs = sections.map(
    ({ title, text }) => `<p><strong>${escapeUTF8(title)}</strong><br>${escapeUTF8(text)}</p>`,
  );
  const footerAnchor = footerLink
    ? ` <a href="${escapeUTF8(footerLink.url)}" style="color:inherit">${escapeUTF8(footerLink.label)}</a>`
    : '';
  return `<div style="max-width:480px;margin:0 auto;font:16px/1.5 Helvetica,Arial,sans-serif;color:#132019">
  <p style="padding:20px 24px;border-radius:20px;background:#0A4A2A;color:#FFFFFF;font-size:26px;font-weight:bold">Fairpace</p>
  <p>${escapeUTF8(introduction)}</p>
  ${sectionParagraphs.join('')}
  <p><a href="${escapeUTF8(actionUrl)}" style="display:inline-block;padding:12px 28px;border-radius:24px;background:#0A4A2A;color:#FFFFFF;font-weight:bold;text-decoration:none">${escapeUTF8(actionLabel)}</a></p>
  ${codeParagraph}
  <p style="color:#55635A;font-size:14px">${escapeUTF8(footnote)}${footerAnchor}</p>
</div>`;
}
