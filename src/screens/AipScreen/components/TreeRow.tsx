import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileText from 'lucide-react-native/icons/file-text';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {StoredIssueBadge} from '@/components/documents/StoredIssueBadge';
import {IconButton} from '@/components/IconButton';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {createSectionDocument} from '@/domain/aip/aipDocument';
import type {AipRow} from '@/domain/aip/aipTree';
import type {AipVolume} from '@/generated';
import {useAppNavigation} from '@/navigation/useAppNavigation';
import type {StoredFile} from '@/platform/FileStorage';
import {useThemeColors} from '@/theme';

const INDENT = 16;

interface TreeRowProps {
  row: AipRow;
  volume: AipVolume;
  files: StoredFile[];
  isExpanded: boolean;
  onToggle: () => void;
}

/** A node can have both children and a PDF; the PDF then has its own button. */
export function TreeRow({
  row: {node, depth, hasChildren},
  volume,
  files,
  isExpanded,
  onToggle,
}: TreeRowProps): ReactElement {
  const {t, i18n} = useTranslation('aip');
  const colors = useThemeColors();
  const navigation = useAppNavigation();
  const title = (i18n.language === 'pl' && node.titlePl) || node.title;
  const document =
    node.pdfUrl === null
      ? null
      : createSectionDocument(volume, {...node, pdfUrl: node.pdfUrl}, title);
  const openDocument = (): void | null =>
    document && navigation.navigate('Pdf', {document});
  const Chevron = isExpanded ? ChevronDown : ChevronRight;

  return (
    <View
      className="mx-4 flex-row items-center border-b border-border"
      style={{paddingLeft: depth * INDENT}}>
      <Touchable
        aria-expanded={hasChildren ? isExpanded : undefined}
        disabled={!hasChildren && document === null}
        onPress={hasChildren ? onToggle : openDocument}
        className="min-h-[52px] flex-1 flex-row items-center gap-3 py-2">
        {hasChildren ? (
          <Chevron size={20} color={colors.secondary} />
        ) : (
          <FileText size={20} color={colors.brand} />
        )}
        <Text className={hasChildren ? 'flex-1 font-semibold' : 'flex-1'}>
          {title}
        </Text>
        {document !== null && (
          <StoredIssueBadge document={document} files={files} />
        )}
      </Touchable>
      {hasChildren && document !== null && (
        <IconButton
          icon={FileText}
          iconSize={20}
          color="brand"
          label={t('openDocument', {title})}
          onPress={openDocument}
        />
      )}
    </View>
  );
}
