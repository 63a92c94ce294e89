import escapeHtml from 'escape-html';
import QRCode from 'qrcode';
import { artworkColors, lightTheme } from '@/constants/theme';
import { MARK_PATHS } from '../brand/markPaths';

const { colors } = lightTheme;
const { white, amber, outline } = artworkColors;

const MAX_SHORT_NAME_LENGTH = 14;

const STEPS = [
  { title: 'Open Skaftin', text: 'Tap Pay, then scan.' },
  { title: 'Enter the amount', text: 'Check the shop name.' },
  { title: 'Show your receipt', text: 'Then enjoy your meal.' },
];

const MARK_SVG = `<svg viewBox="0 0 96 96" fill="none">
  <path d="${MARK_PATHS.handle}" stroke="${white}" stroke-width="6"/>
  <path d="${MARK_PATHS.body}" fill="${white}"/>
  <path d="${MARK_PATHS.lid}" fill="${amber}"/>
  <g stroke="${outline}" stroke-linecap="round">
    <path d="${MARK_PATHS.eyes}" stroke-width="7"/><path d="${MARK_PATHS.mouth}" stroke-width="5"/>
  </g>
</svg>`;

// The poster is smaller than the sheet, so that it stays on one page inside a printer's margins.
const STYLE_SHEET = `
  @page { size: A4 portrait; margin: 14mm; }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  body {
    font-family: Inter, -apple-system, Roboto, Helvetica, Arial, sans-serif;
    color: ${colors.text}; text-align: center;
    -webkit-print-color-adjust: exact; print-color-adjust: exact;
  }
  main {
    display: flex; flex-direction: column; max-width: 182mm; height: 262mm; margin: auto;
    overflow: hidden; border-radius: 10mm; background: ${colors.accentTint};
  }
  header {
    display: flex; flex: 1; flex-direction: column; padding: 10mm 12mm 58mm;
    color: ${colors.onGradient};
    background: linear-gradient(135deg, ${colors.gradientStart}, ${colors.gradientEnd});
  }
  .brand { font-size: 22pt; font-weight: 800; }
  .brand svg { width: 14mm; margin-right: 3mm; vertical-align: -4mm; }
  .lead { margin-top: auto; font-size: 20pt; font-weight: 600; }
  h1 {
    margin: 1mm 0 auto; font-size: 52pt; font-weight: 800; line-height: 1.1;
    letter-spacing: -0.02em; overflow-wrap: anywhere;
  }
  h1.long { font-size: 30pt; }
  .code {
    flex: none; width: 122mm; height: 122mm; margin: -54mm auto 0; padding: 2mm;
    overflow: hidden; border-radius: 9mm; background: ${colors.qrBackground};
  }
  ol { display: flex; gap: 6mm; padding: 11mm 10mm 13mm; list-style: none; }
  li { flex: 1; font-size: 12pt; line-height: 1.35; color: ${colors.textSecondary}; }
  li span {
    display: block; width: 11mm; margin: 0 auto 3mm; border-radius: 50%;
    font-size: 15pt; font-weight: 800; line-height: 11mm;
    color: ${colors.onPrimary}; background: ${colors.primary};
  }
  li strong { display: block; margin-bottom: 1mm; font-size: 14pt; color: ${colors.text}; }
`;

/** Returns a self-contained A4 page that shows the shop code. */
export async function createPosterHtml(shopName: string, qrPayload: string): Promise<string> {
  const qrSvg = await QRCode.toString(qrPayload, {
    type: 'svg',
    errorCorrectionLevel: 'Q',
    color: { dark: colors.qrForeground, light: colors.qrBackground },
  });
  const nameClass = shopName.length > MAX_SHORT_NAME_LENGTH ? 'long' : 'short';
  const steps = STEPS.map(
    ({ title, text }, index) =>
      `<li><span>${index + 1}</span><strong>${title}</strong>${text}</li>`,
  );

  return `<!DOCTYPE html>
<html lang="en-ZA">
  <head>
    <meta charset="utf-8">
    <title>Skaftin shop code</title>
    <style>${STYLE_SHEET}</style>
  </head>
  <body>
    <main>
      <header>
        <p class="brand">${MARK_SVG}Skaftin</p>
        <p class="lead">Scan to pay</p>
        <h1 class="${nameClass}">${escapeHtml(shopName)}</h1>
      </header>
      <div class="code">${qrSvg}</div>
      <ol>${steps.join('')}</ol>
    </main>
  </body>
</html>`;
}
