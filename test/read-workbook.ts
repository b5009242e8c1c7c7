import { strFromU8, unzipSync } from 'fflate';

function listMatches(xml, pattern) {
  return [...xml.matchAll(pattern)].map((match) => match[1]);
}

function readRow(rowXml, sharedStrings) {
  const row = [];
  for (const [, column, attributes, content] of rowXml.matchAll(/<c r="([A-Z])\d+"([^>/]*)>(.*?)<\/c>/g)) {
    const [formula] = listMatches(content, /<f>(.*?)<\/f>/g);
    const [valueText] = listMatches(content, /<v>(.*?)<\/v>/g);
    const value = attributes.includes('t="s"') ? sharedStrings[valueText] : Number(valueText);
    row[column.charCodeAt(0) - 'A'.charCodeAt(0)] = formula === undefined ? value : { formula };
  }
  return row;
}

/** Reads an XLSX file into `{ [sheetName]: rows }`. A cell is a string, a number or `{ formula }`. */
export function readWorkbook(base64) {
  const files = unzipSync(Buffer.from(base64, 'base64'));
  const readXml = (path) => strFromU8(files[`xl/${path}.xml`]);
  const sharedStrings = listMatches(readXml('sharedStrings'), /<t(?: [^>]*)?>(.*?)<\/t>/g);
  const sheetNames = listMatches(readXml('workbook'), /<sheet [^>]*name="(.*?)"/g);
  const readSheet = (index) =>
    listMatches(readXml(`worksheets/sheet${index + 1}`), /<row [^>/]*>(.*?)<\/row>/g).map((rowXml) =>
      readRow(rowXml, sharedStrings),
    );
  return Object.fromEntries(sheetNames.map((name, index) => [name, readSheet(index)]));
}

/** Returns the rows below a sheet's heading row as objects, keyed by heading. */
export function readTable(rows) {
  const [headings, ...tableRows] = rows.filter((row) => row.length > 2);
  return tableRows.map((row) => Object.fromEntries(headings.map((heading, index) => [heading, row[index]])));
}
