import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {findStoredIssue} from '@/api/documentStore';
import type {AipDocument} from '@/domain/aip/aipDocument';
import type {StoredFile} from '@/platform/FileStorage';

import {Badge} from '../Badge';

export function StoredIssueBadge({
  document,
  files,
}: {
  document: AipDocument;
  files: StoredFile[];
}): ReactElement | null {
  const {t} = useTranslation('aip');
  const issue = findStoredIssue(files, document);

  if (issue === null) {
    return null;
  }
  return issue.isCurrent ? (
    <Badge tone="success" label={t('saved')} />
  ) : (
    <Badge tone="caution" label={t('newerIssue')} />
  );
}
