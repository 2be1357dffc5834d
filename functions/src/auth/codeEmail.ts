import { CODE_LIFETIME_MINUTES } from "@softspoken/domain";
import type { EmailMessage } from "../adapters";

const INSTRUCTION = `Enter this code in the app. It works once, for ${CODE_LIFETIME_MINUTES} minutes.`;
const FOOTNOTE =
  "Didn't ask for a code? You can ignore this email. Nobody can sign in without it, and we will never ask you to share it.";

const SERIF_FONTS = "Newsreader,Georgia,'Times New Roman',serif";
const SANS_SERIF_FONTS = "Figtree,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";

export function createCodeEmail(to: string, code: string): EmailMessage {
  return {
    to,
    subject: `${code} is your Softspoken code`,
    text: `Your Softspoken sign-in code\n\n${code}\n\n${INSTRUCTION}\n\n${FOOTNOTE}\n`,
    html: renderHtml(code),
  };
}

/**
 * Mail clients need tables and inline styles, and many block images. The code is one text node,
 * spaced by CSS, so that copying it yields exactly its digits.
 */
function renderHtml(code: string): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta name="format-detection" content="telephone=no">
<title>Your Softspoken sign-in code</title>
<style>
@media (prefers-color-scheme: dark) {
  .page { background: #111512 !important; }
  .card { background: #1A201B !important; border-color: #2D362F !important; }
  .heading { color: #ECEDE5 !important; }
  .muted { color: #A7AFA2 !important; }
  .brand { color: #B4D1AE !important; }
  .code { background: #223026 !important; color: #B4D1AE !important; }
}
</style>
</head>
<body class="page" style="margin:0;background:#FAF7F1">
<table class="page" role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background:#FAF7F1">
<tr><td align="center" style="padding:40px 16px">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:440px;font-family:${SANS_SERIF_FONTS}">
    <tr><td class="brand" align="center" style="padding-bottom:24px;font:600 26px/32px ${SERIF_FONTS};color:#3F6548">Softspoken</td></tr>
    <tr><td class="card" align="center" style="padding:32px 24px 24px;background:#FFFEFB;border:1px solid #E4DDCF;border-radius:20px">
      <h1 class="heading" style="margin:0 0 10px;font:500 28px/34px ${SERIF_FONTS};color:#2A2E28">Your sign-in code</h1>
      <p class="muted" style="margin:0 0 24px;font-size:16px;line-height:24px;color:#62665B">${INSTRUCTION}</p>
      <p class="code" style="margin:0;padding:18px 0 18px 8px;background:#E3ECE1;border-radius:14px;font-size:36px;line-height:44px;font-weight:600;letter-spacing:8px;color:#3F6548;-webkit-user-select:all;user-select:all">${code}</p>
    </td></tr>
    <tr><td class="muted" align="center" style="padding:24px 16px 0;font-size:13px;line-height:20px;color:#62665B">${FOOTNOTE}</td></tr>
  </table>
</td></tr>
</table>
</body>
</html>`;
}
