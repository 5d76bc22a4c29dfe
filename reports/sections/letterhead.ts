import { html, renderUserText, type Html } from '../html';
import type { ReportContext } from '../types';

/** The drawing in assets/logo.svg, inline because a report loads no file. */
const APP_MARK = html`<svg viewBox="0 0 96 96" width="34" height="34" aria-hidden="true">
  <rect width="96" height="96" rx="26" fill="#14202E" />
  <path d="M48 23 71 39H25Z" fill="#FFF" stroke="#FFF" stroke-width="2" stroke-linejoin="round" />
  <rect x="27" y="43" width="25" height="12" rx="2" fill="#E8B04B" />
  <rect x="55" y="43" width="14" height="12" rx="2" fill="#FFF" />
  <rect x="27" y="58" width="14" height="12" rx="2" fill="#E8B04B" />
  <rect x="44" y="58" width="25" height="12" rx="2" fill="#FFF" />
</svg>`;

export function renderAppLetterhead({ t }: ReportContext): Html {
  return html`<header class="letterhead">
    <div class="app-name">${APP_MARK} ${t('appName')}</div>
    <p class="note">${t('tagline')}</p>
  </header>`;
}

/** Returns `null` when the business has no logo, name or contact detail. */
export function renderBusinessLetterhead({ business, t }: ReportContext): Html | null {
  if (!business) return null;
  const { name, address, phone, email, logoBase64 } = business;
  const contactLines = [address, phone, email]
    .filter(Boolean)
    .map((line) => html`<p>${renderUserText(line)}</p>`);
  if (!logoBase64 && !name && contactLines.length === 0) return null;

  const logo = logoBase64
    ? html`<img src="data:image/png;base64,${logoBase64}" alt="${t('report.logoDescription')}" />`
    : null;
  const nameLine = name ? html`<p class="business-name">${renderUserText(name)}</p>` : null;
  // Without a logo, the name takes its position.
  return html`<header class="letterhead">
    ${logo ?? nameLine}
    <div class="contact">${logo && nameLine} ${contactLines}</div>
  </header>`;
}
