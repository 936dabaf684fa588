import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@/components/Button';
import {Chip} from '@/components/Chip';
import {ChipRow} from '@/components/ChipRow';
import {Notice} from '@/components/Notice';
import {TextField} from '@/components/TextField';
import {
  type TakeOff,
  listTakeOffDays,
  parseTakeOff,
  suggestTakeOffMs,
} from '@/domain/route/takeOff';
import {getLocalNoonMs} from '@/domain/time';
import {useFormatters} from '@/hooks/useFormatters';
import {useNow} from '@/hooks/useNow';

interface TakeOffFormProps {
  takeOff: TakeOff;
  /** Null means the current time. */
  onSubmit: (takeOffMs: number | null) => void;
}

export function TakeOffForm({
  takeOff,
  onSubmit,
}: TakeOffFormProps): ReactElement {
  const {t} = useTranslation('planner');
  const {formatLocalDay, formatLocalTimeValue, formatLocalAndUtcTime} =
    useFormatters();
  const nowMs = useNow();
  const initialMs = suggestTakeOffMs(takeOff);
  const [dayMs, setDayMs] = useState(getLocalNoonMs(initialMs));
  const [timeText, setTimeText] = useState(formatLocalTimeValue(initialMs));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const result = parseTakeOff(dayMs, timeText, nowMs);

  function submitTime(): void {
    setIsSubmitted(true);
    if (result.ok) {
      onSubmit(result.timeMs);
    }
  }

  return (
    <View className="gap-3">
      {takeOff.kind === 'expired' && <Notice message={t('takeOff.expired')} />}
      <View className="-mx-4">
        <ChipRow>
          {listTakeOffDays(nowMs).map(optionMs => (
            <Chip
              key={optionMs}
              label={formatLocalDay(optionMs, nowMs)}
              isSelected={optionMs === dayMs}
              onPress={() => setDayMs(optionMs)}
            />
          ))}
        </ChipRow>
      </View>
      <TextField
        label={t('takeOff.time')}
        suffix="LT"
        value={timeText}
        onChangeText={setTimeText}
        keyboardType="number-pad"
        selectTextOnFocus
        onSubmitEditing={submitTime}
        hint={
          result.ok
            ? `${formatLocalDay(result.timeMs, nowMs)} ${formatLocalAndUtcTime(result.timeMs)}`
            : t(`validation.${result.error}`)
        }
        error={
          isSubmitted && !result.ok
            ? t(`validation.${result.error}`)
            : undefined
        }
      />
      <View className="mt-1 flex-row gap-2">
        <Button
          className="flex-1"
          variant="secondary"
          label={t('takeOff.useNow')}
          onPress={() => onSubmit(null)}
        />
        <Button
          className="flex-1"
          label={t('takeOff.apply')}
          onPress={submitTime}
        />
      </View>
    </View>
  );
}
