import FileText from 'lucide-react-native/icons/file-text';
import type {ReactElement} from 'react';

import {useDocumentFiles} from '@/api/useDocumentFiles';
import {StoredIssueBadge} from '@/components/documents/StoredIssueBadge';
import {IconTile} from '@/components/IconTile';
import {ListRow} from '@/components/ListRow';
import {RowGroup} from '@/components/RowGroup';
import {createChartDocument} from '@/domain/aip/aipDocument';
import type {Aerodrome} from '@/generated';
import {useEffectiveDateText} from '@/hooks/useEffectiveDateText';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {MissingDataMessage} from '../components/MissingDataMessage';

export function ChartList({aerodrome}: {aerodrome: Aerodrome}): ReactElement {
  const navigation = useAppNavigation();
  const getEffectiveDateText = useEffectiveDateText();
  const files = useDocumentFiles();
  const documents = aerodrome.charts.map(chart =>
    createChartDocument(aerodrome, chart),
  );

  if (documents.length === 0) {
    return <MissingDataMessage subject="charts" icon={FileText} />;
  }
  return (
    <RowGroup>
      {documents.map(document => (
        <ListRow
          key={document.url}
          title={document.title}
          subtitle={getEffectiveDateText(document.effectiveDate)}
          leading={<IconTile icon={FileText} tone="brand" />}
          trailing={<StoredIssueBadge document={document} files={files} />}
          onPress={() => navigation.navigate('Pdf', {document})}
        />
      ))}
    </RowGroup>
  );
}
