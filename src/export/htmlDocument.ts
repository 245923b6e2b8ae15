import type { Translator } from '../locales/translator';
import { DOCUMENT_STYLE } from './documentStyle';
import { html, type Html, type HtmlContent } from './html';

interface HtmlDocument {
  title: string;
  subtitle: string;
  body: HtmlContent;
}

export interface TableColumn {
  /** A table without any heading has no header row. */
  heading?: string;
  /** `text` wraps, `label` stays on one line, and `number` also aligns right. */
  type: 'text' | 'label' | 'number';
}

export interface TableRow {
  cells: HtmlContent[];
  emphasis?: 'normal' | 'total' | 'note' | 'muted' | 'highlighted';
}

/** Returns the source of a self-contained A4 document for `Exporter.sharePdf`. It ends with the disclaimer. */
export function renderDocument({ t, language }: Translator, { title, subtitle, body }: HtmlDocument): string {
  return html`<!DOCTYPE html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${DOCUMENT_STYLE}
      </head>
      <body>
        <header>
          <div>
            <h1>${title}</h1>
            <p class="secondary">${subtitle}</p>
          </div>
          <span class="brand">${t('common.appName')}</span>
        </header>
        ${body}
        <footer>${t('export.disclaimer')}</footer>
      </body>
    </html>`.markup;
}

export function renderSection(heading: string, content: HtmlContent, { startsPage = false } = {}): Html {
  return html`<section class="${startsPage && 'new-page'}">
    <h2>${heading}</h2>
    ${content}
  </section>`;
}

/** A row of headline figures. The first one is accented. */
export function renderTiles(tiles: { label: string; value: string }[]): Html {
  return html`<div class="tiles">
    ${tiles.map(({ label, value }) => html`<div class="tile">${label}<strong>${value}</strong></div>`)}
  </div>`;
}

export function renderNotice(message: string, title?: string): Html {
  return html`<div class="notice">
    ${title !== undefined && html`<strong>${title}</strong><br />`}${message}
  </div>`;
}

/** `isDense` uses smaller type, for a table with many columns. */
export function renderTable(columns: TableColumn[], rows: TableRow[], { isDense = false } = {}): Html {
  const headings = columns.map(({ heading, type }) => html`<th class="${type}">${heading}</th>`);
  const renderRow = ({ cells, emphasis }: TableRow): Html =>
    html`<tr class="${emphasis}">
      ${columns.map(({ type }, index) => html`<td class="${type}">${cells[index]}</td>`)}
    </tr>`;
  return html`<table class="${isDense && 'dense'}">
    ${
      columns.some(({ heading }) => heading !== undefined) &&
      html`<thead>
        <tr>
          ${headings}
        </tr>
      </thead>`
    }
    <tbody>
      ${rows.map(renderRow)}
    </tbody>
  </table>`;
}
