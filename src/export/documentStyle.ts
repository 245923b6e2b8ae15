import { html } from './html';

/** The light theme's colours. The fonts are the platform's, since a printed page loads no resource. */
export const DOCUMENT_STYLE = html`<style>
  @page {
    size: A4;
    margin: 36pt;
  }
  * {
    box-sizing: border-box;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body {
    margin: 0;
    color: #1c1c1e;
    font:
      9.5pt/1.35 Inter,
      -apple-system,
      Roboto,
      sans-serif;
    font-variant-numeric: tabular-nums;
  }
  header {
    display: flex;
    justify-content: space-between;
    align-items: baseline;
    padding-bottom: 8pt;
    border-bottom: 2pt solid #0060cc;
  }
  h1 {
    margin: 0;
    font-size: 20pt;
    letter-spacing: -0.4pt;
  }
  h2 {
    margin: 16pt 0 4pt;
    font-size: 11pt;
    break-after: avoid;
  }
  p {
    margin: 2pt 0 0;
  }
  small,
  footer,
  .secondary {
    color: #636368;
  }
  small {
    font-size: 8pt;
    font-weight: 400;
  }
  footer {
    margin-top: 16pt;
    font-size: 7.5pt;
    break-inside: avoid;
  }
  .brand {
    color: #0060cc;
    font-size: 12pt;
    font-weight: 700;
  }
  .new-page {
    break-before: page;
  }
  .tiles {
    display: flex;
    margin: 12pt -3pt 0;
  }
  .tile {
    flex: 1 1 auto;
    margin: 0 3pt;
    padding: 8pt 10pt;
    border-radius: 8pt;
    background: #f2f2f7;
  }
  .tile strong {
    display: block;
    font-size: 13pt;
    white-space: nowrap;
  }
  .tile:first-child {
    background: #e5f0ff;
    color: #0060cc;
  }
  .notice {
    margin-top: 10pt;
    padding: 8pt 10pt;
    border-radius: 8pt;
    background: #fff1de;
    break-inside: avoid;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: 3.5pt 5pt;
    border-bottom: 0.5pt solid #e0e0e5;
    text-align: left;
    vertical-align: top;
  }
  th {
    color: #636368;
    font-size: 8pt;
    font-weight: 600;
    vertical-align: bottom;
  }
  td.text {
    overflow-wrap: anywhere;
  }
  td.label,
  td.number {
    white-space: nowrap;
  }
  .number {
    text-align: right;
  }
  .dense th,
  .dense td {
    padding: 3pt 4pt;
    font-size: 8pt;
  }
  tr.total td {
    background: #f2f2f7;
    font-weight: 700;
  }
  tr.note td {
    padding: 2pt 5pt 2pt 16pt;
    color: #636368;
    font-size: 8.5pt;
  }
  tr.muted td {
    background: #f7f7fa;
    color: #636368;
  }
  tr.highlighted td {
    background: #fde9e7;
  }
</style>`;
