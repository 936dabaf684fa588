import Trash from 'lucide-react-native/icons/trash-2';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {OutboxItem, RefusedItem} from '@/api/outbox/outboxItem';
import {useAerodrome} from '@/api/useAerodromes';
import {Badge} from '@/components/Badge';
import {Card} from '@/components/Card';
import {IconButton} from '@/components/IconButton';
import {Notice} from '@/components/Notice';
import {Text} from '@/components/Text';
import {useFormatters} from '@/hooks/useFormatters';
import {useNow} from '@/hooks/useNow';

export function OutboxItemCard({
  item,
  onRemove,
}: {
  item: OutboxItem | RefusedItem;
  onRemove: () => void;
}): ReactElement {
  const {t} = useTranslation(['reports', 'fuel']);
  const {formatUtcDateTime} = useFormatters();
  const nowMs = useNow();
  const {kind, body} = item.submission;
  const aerodrome = useAerodrome(
    'aerodromeId' in body ? body.aerodromeId : null,
  );
  const details = [
    formatUtcDateTime(item.createdAtMs, nowMs),
    aerodrome?.name,
    ...('fuels' in body ? body.fuels.map(fuel => t(`fuel:types.${fuel}`)) : []),
  ];
  const text = 'text' in body ? body.text : body.note;
  const isRefused = 'message' in item;

  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center gap-2">
            <Text className="font-semibold">{t(`kinds.${kind}`)}</Text>
            <Badge
              tone={isRefused ? 'danger' : 'brand'}
              label={t(isRefused ? 'outbox.refused' : 'queued.title')}
            />
          </View>
          <Text className="text-sm text-secondary">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </View>
        <IconButton
          className="-mr-2"
          icon={Trash}
          iconSize={20}
          color="secondary"
          label={t('outbox.remove')}
          onPress={onRemove}
        />
      </View>
      {text !== null && (
        <Text selectable numberOfLines={isRefused ? undefined : 3}>
          {text}
        </Text>
      )}
      {isRefused && (
        <Notice
          tone="danger"
          message={t('refusalReason', {message: item.message})}
        />
      )}
    </Card>
  );
}
