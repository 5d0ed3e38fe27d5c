import escapeHtml from 'lodash/escape.js';

const STYLES = {
  body: 'margin:0;padding:24px 16px;background:#F4F7F8;color:#1A2B32;font-family:-apple-system,Segoe UI,Roboto,Arial,sans-serif',
  card: 'max-width:440px;margin:0 auto;padding:32px;background:#FFFFFF;border:1px solid #E1E8EB;border-radius:16px',
  brand: 'margin:0 0 24px;color:#005F73;font-size:20px;font-weight:700',
  heading: 'margin:0 0 12px;font-size:24px;line-height:30px',
  paragraph: 'margin:0 0 20px;font-size:16px;line-height:24px',
  code: 'margin:0 0 20px;padding:16px;background:#E2F4F8;border-radius:12px;color:#005F73;font-size:32px;font-weight:700;letter-spacing:8px;text-align:center',
  button:
    'display:block;margin:0 0 20px;padding:15px;background:#005F73;border-radius:12px;color:#FFFFFF;font-size:16px;font-weight:600;text-align:center;text-decoration:none',
  footer: 'margin:0;color:#566670;font-size:13px;line-height:20px',
};

function renderElement(tagName, style, text) {
  return `<${tagName} style="${style}">${escapeHtml(text)}</${tagName}>`;
}

function renderButton({ label, url }) {
  return `<a href="${escapeHtml(url)}" style="${STYLES.button}">${escapeHtml(label)}</a>`;
}

/**
 * Returns `{ text, html }`. All content is plain text and is escaped here.
 * `code` and `button` (`{ label, url }`) are optional.
 */
export function renderEmail({
  language,
  heading,
  paragraph,
  code,
  button,
  footer,
}) {
  const elements = [
    renderElement('p', STYLES.brand, 'Nextword'),
    renderElement('h1', STYLES.heading, heading),
    renderElement('p', STYLES.paragraph, paragraph),
    code && renderElement('p', STYLES.code, code),
    button && renderButton(button),
    renderElement('p', STYLES.footer, footer),
  ];
  const lines = [
    heading,
    paragraph,
    code,
    button && `${button.label}: ${button.url}`,
    footer,
  ];
  return {
    text: lines.filter(Boolean).join('\n\n'),
    html: `<!doctype html>
<html lang="${language}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${escapeHtml(heading)}</title></head>
<body style="${STYLES.body}"><div style="${STYLES.card}">
${elements.filter(Boolean).join('\n')}
</div></body>
</html>`,
  };
}
