import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Resource} from '@/api/useResource';

import {CachedDataNotice} from './CachedDataNotice';
import {NotCheckedMessage} from './NotCheckedMessage';
import {Skeleton} from './Skeleton';

interface ResourceViewProps<Body> {
  resource: Resource<Body>;
  /** For example "SIGMET not checked". */
  notCheckedTitle?: string;
  /** Replaces the general explanation for data that the server has never fetched. */
  notCheckedMessage?: string;
  /** Called only with data that a provider has delivered. It renders its own DataFooter. */
  children: (data: Body) => ReactNode;
}

/** The loading, error, not-checked and offline states of a data panel. */
export function ResourceView<Body>({
  resource,
  notCheckedTitle,
  notCheckedMessage,
  children,
}: ResourceViewProps<Body>): ReactElement {
  const {t} = useTranslation();
  const {data, asOfMs, failure} = resource;

  if (data === undefined && failure === null) {
    return <Skeleton />;
  }
  if (data === undefined || asOfMs === null) {
    return (
      <NotCheckedMessage
        icon={failure === null ? undefined : CloudOff}
        title={notCheckedTitle ?? t('notChecked')}
        message={
          failure === null
            ? (notCheckedMessage ?? t('resource.neverFetched'))
            : t(`error.${failure}`)
        }
        onRetry={resource.refetch}
      />
    );
  }
  return (
    <>
      <CachedDataNotice resource={resource} className="mx-4 mt-3" />
      {children(data)}
    </>
  );
}
