import { format } from "date-fns/format";
import escapeHtml from "escape-html";

export interface ReceivedEmail {
  id: string;
  to: string;
  subject: string;
  html: string;
  code: string | undefined;
  receivedAt: Date;
}

const STYLES = `
:root {
  color-scheme: light dark;
  --background: light-dark(#FAF7F1, #111512);
  --surface: light-dark(#FFFEFB, #1A201B);
  --border: light-dark(#E4DDCF, #2D362F);
  --text: light-dark(#2A2E28, #ECEDE5);
  --text-muted: light-dark(#62665B, #A7AFA2);
  --primary: light-dark(#3F6548, #B4D1AE);
  --primary-muted: light-dark(#E3ECE1, #223026);
}
body { max-width: 640px; margin: 0 auto; padding: 48px 20px; background: var(--background); color: var(--text); font: 16px/1.5 system-ui, sans-serif; }
svg { width: 72px; fill: none; stroke: var(--primary); stroke-width: 3.2; stroke-linecap: round; stroke-linejoin: round; }
h1 { margin: 8px 0 4px; font: 500 34px/1.2 Georgia, serif; }
h2 { margin: 0; font-size: 17px; font-weight: 600; }
p { margin: 0; color: var(--text-muted); }
a { color: var(--primary); white-space: nowrap; }
main { display: grid; gap: 12px; margin-top: 28px; }
article { display: flex; flex-wrap: wrap; gap: 12px 20px; align-items: center; padding: 20px; background: var(--surface); border: 1px solid var(--border); border-radius: 20px; overflow-wrap: anywhere; }
article div { flex: 1 1 240px; }
article p { font-size: 14px; }
code { padding: 8px 12px 8px 16px; border-radius: 12px; color: var(--text-muted); font: 600 26px/1.4 ui-monospace, monospace; letter-spacing: 4px; user-select: all; outline: 1px solid var(--border); }
article:first-child code { background: var(--primary-muted); color: var(--primary); outline: none; }
`;

// Replaces the list only when it has changed, so that a selected code stays selected.
const REFRESH_SCRIPT = `
setInterval(async () => {
  const response = await fetch(location.href).catch(() => null);
  if (!response?.ok) return;
  const nextList = new DOMParser().parseFromString(await response.text(), "text/html").querySelector("main");
  const list = document.querySelector("main");
  if (!list.isEqualNode(nextList)) list.replaceWith(nextList);
}, 1000);
`;

const EMPTY_STATE = `<article><div>
  <h2>No emails yet</h2>
  <p>Enter any email address in the app, and its sign-in code appears here.</p>
</div></article>`;

export function renderInboxPage(emails: readonly ReceivedEmail[]): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>Softspoken development inbox</title>
<link rel="icon" href="data:,">
<style>${STYLES}</style>
</head>
<body>
<header>
  <svg viewBox="0 0 100 44" aria-hidden="true"><path d="M2 24l5-11 5 23 6-30 6 33 6-26c3-8 6 18 11 18s6-13 12-13 8 9 14 9 9-4 15-4 8 1 16 1"/></svg>
  <h1>Development inbox</h1>
  <p>Softspoken's emails arrive here as they are sent. None leaves this computer.</p>
</header>
<main>${emails.map(renderEmail).join("") || EMPTY_STATE}</main>
<script>${REFRESH_SCRIPT}</script>
</body>
</html>`;
}

function renderEmail({ id, to, subject, code, receivedAt }: ReceivedEmail): string {
  return `<article>
  <div>
    <h2>${escapeHtml(to)}</h2>
    <p>${escapeHtml(subject)}</p>
    <p>${format(receivedAt, "HH:mm:ss")} · <a href="/inbox/emails/${id}">Open email</a></p>
  </div>
  ${code ? `<code>${code}</code>` : ""}
</article>`;
}
