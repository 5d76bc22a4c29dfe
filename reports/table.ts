import { html, type Html, type HtmlContent } from './html';

export interface TableRow {
  marker?: string | number;
  title: HtmlContent;
  description?: HtmlContent;
  /** One for each of `valueLabels`. `null` is a cell that does not apply to the row. */
  values: HtmlContent[];
  className?: 'subtotal' | 'total';
}

interface Table {
  className: string;
  /** Without it, the table has no marker column. */
  markerLabel?: string;
  titleLabel: string;
  valueLabels: string[];
  rows: TableRow[];
  closingRows?: TableRow[];
}

function renderRow(row: TableRow, { markerLabel, valueLabels }: Table): Html {
  // A narrow screen hides the header row and shows each `data-label` beside its value.
  const valueCells = row.values.map((value, index) =>
    value === null
      ? html`<td class="unused"></td>`
      : html`<td class="value" data-label="${valueLabels[index]!}">${value}</td>`,
  );
  return html`<tr class="${row.className ?? 'item'}">
    ${markerLabel !== undefined && html`<td class="marker">${row.marker ?? null}</td>`}
    <th scope="row">
      ${row.title}
      ${row.description !== undefined && html`<div class="description">${row.description}</div>`}
    </th>
    ${valueCells}
  </tr>`;
}

export function renderTable(table: Table): Html {
  const { className, markerLabel, titleLabel, valueLabels, rows, closingRows } = table;
  // The closing rows are a second `tbody`, because a `tfoot` repeats on every printed page.
  return html`<table class="${className}">
    <thead>
      <tr>
        ${markerLabel !== undefined && html`<th scope="col" class="marker">${markerLabel}</th>`}
        <th scope="col">${titleLabel}</th>
        ${valueLabels.map((label) => html`<th scope="col" class="value">${label}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map((row) => renderRow(row, table))}
    </tbody>
    ${
      closingRows !== undefined &&
      html`<tbody class="closing">
        ${closingRows.map((row) => renderRow(row, table))}
      </tbody>`
    }
  </table>`;
}
