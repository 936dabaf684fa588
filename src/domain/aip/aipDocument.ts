import type {Aerodrome, AipNode, AipVolume, Chart} from '@/generated';

export interface AipDocument {
  /** The same in every issue, unlike `url`. */
  key: string;
  title: string;
  url: string;
  /** YYYY-MM-DD */
  effectiveDate: string | null;
}

/** The directory of an issue changes every cycle; the path under it does not. */
function getPathInIssue(url: string): string {
  return url.slice(url.lastIndexOf('/documents/') + 1);
}

export function createChartDocument(
  aerodrome: Pick<Aerodrome, 'id'>,
  chart: Chart,
): AipDocument {
  return {...chart, key: `${aerodrome.id}/${getPathInIssue(chart.url)}`};
}

export function createSectionDocument(
  volume: AipVolume,
  node: AipNode & {pdfUrl: string},
  title: string,
): AipDocument {
  return {
    key: `${volume.kind}/${getPathInIssue(node.pdfUrl)}`,
    title,
    url: node.pdfUrl,
    effectiveDate: volume.effectiveDate,
  };
}
