import Inbox from 'lucide-react-native/icons/inbox';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {DataFooter} from '@/components/DataFooter';
import {NotCheckedMessage} from '@/components/NotCheckedMessage';
import {Notice} from '@/components/Notice';
import {ResourceView} from '@/components/ResourceView';
import {StateMessage} from '@/components/StateMessage';
import {useFormatters} from '@/hooks/useFormatters';
import type {NotamList} from '@/hooks/useNotamList';
import {useNow} from '@/hooks/useNow';

import {describeNotamGap} from './describeNotam';

interface NotamListViewProps {
  list: NotamList;
  emptyMessageKey: 'empty.message' | 'empty.aerodromeMessage';
  /** Rendered when the list has items. It includes the footer. */
  children: ReactNode;
}

/** Every state of a NOTAM list. It says "no NOTAMs" only after a successful refresh of a list without a gap. */
export function NotamListView({
  list: {resource, items, gap},
  emptyMessageKey,
  children,
}: NotamListViewProps): ReactElement {
  const {t} = useTranslation('notam');

  const {formatUtcDateTime} = useFormatters();
  const nowMs = useNow();
  const gapMessage = gap ? describeNotamGap(gap, t) : undefined;

  function renderContent(): ReactNode {
    if (items.length > 0) {
      return (
        <>
          {gapMessage && <Notice className="mx-4 mt-3" message={gapMessage} />}
          {children}
        </>
      );
    }
    if (gap || resource.failure || resource.asOfMs === null) {
      return (
        <NotCheckedMessage
          title={t('notChecked')}
          message={gapMessage ?? t('gapAdvice')}
          onRetry={resource.refetch}
        />
      );
    }
    return (
      <>
        <StateMessage
          icon={Inbox}
          title={t('empty.title')}
          message={t(emptyMessageKey, {
            time: formatUtcDateTime(resource.asOfMs, nowMs),
          })}
        />
        <DataFooter />
      </>
    );
  }

  return (
    <ResourceView
      resource={resource}
      notCheckedTitle={t('notChecked')}
      notCheckedMessage={gapMessage}>
      {renderContent}
    </ResourceView>
  );
}
