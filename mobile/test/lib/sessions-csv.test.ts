import Papa from 'papaparse';

import { formatSessionsCsv } from '@/lib/sessions-csv';

import { buildEndedSession } from '../support/history';

function exportAndParseRow(overrides) {
  return Papa.parse(formatSessionsCsv([buildEndedSession(overrides)]), { header: true }).data[0];
}

it('writes a byte order mark, a header and one row without coordinates', () => {
  const session = buildEndedSession({ spotName: 'Café', paidAmount: 250, lat: 48.858, lng: 2.294 });

  expect(formatSessionsCsv([session])).toBe(
    '\uFEFFArrived,Left,Spot,Duration (min),Estimated,Paid,Currency,Note\r\n' +
      '2027-01-06 10:00,2027-01-06 10:30,Café,30,2.00,2.50,USD,',
  );
});

it('keeps commas, quotes and line breaks inside their cell', () => {
  const note = 'Zoë, "level 2"\nsecond line';

  expect(exportAndParseRow({ note }).Note).toBe(note);
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nsecond line'])(
  'keeps the note %j as text',
  (note) => {
    expect(exportAndParseRow({ note }).Note).toBe(`'${note}`);
  },
);

it('keeps a spot name that looks like a formula as text', () => {
  expect(exportAndParseRow({ spotName: '=A1' }).Spot).toBe("'=A1");
});

it('writes amounts with the decimals of their currency', () => {
  expect(exportAndParseRow({ currency: 'JPY' }).Estimated).toBe('200');
});
