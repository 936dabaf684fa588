import type {AipAerodrome, AipSection} from '../../sampleData/aip';
import {formatDms} from '../../sampleData/shapes';
import type {IfrPoint} from '../ProviderData';

function encodeMenu(sections: AipSection[], language: string): object[] {
  return sections.map(({name, title, titlePl, children}) => ({
    id: name,
    title: language === 'pl-PL' ? titlePl : title,
    href:
      children.length > 0
        ? ''
        : `${name}-${language}.html#${name.replace(/ /g, '-')}`,
    children: encodeMenu(children, language),
  }));
}

/** Has trailing commas, like the real file, so it is not strict JSON. */
export function encodeDatasource(sections: AipSection[]): string {
  const contents = Object.fromEntries(
    ['en-GB', 'pl-PL'].map(language => [
      language,
      {menu: encodeMenu(sections, language)},
    ]),
  );
  const json = JSON.stringify({tabs: [{contents}]}, null, '\t');
  return `const DATASOURCE = ${json.replace(/\}(\n\t*\])/g, '},$1')};\n`;
}

function escapeHtml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
}

export function encodePage(rows: string[][]): string {
  const table = rows
    .map(cells => `<tr>${cells.map(cell => `<td>${cell}</td>`).join('')}</tr>`)
    .join('\n');
  return `<!doctype html><html><head><meta charset="utf-8"></head><body><table>${table}</table></body></html>`;
}

export function encodeAerodromePage({charts}: AipAerodrome): string {
  return encodePage(
    charts.map(({title, path}) => [
      escapeHtml(title),
      `<a href="../${path}"><img alt="PDF"></a>`,
    ]),
  );
}

export function encodeIfrPointsPage(points: IfrPoint[]): string {
  return encodePage(
    points.map(({code, lat, lon}) => [code, formatDms([lat, lon]), '']),
  );
}
