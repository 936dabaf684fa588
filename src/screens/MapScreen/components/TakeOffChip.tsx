import Clock from 'lucide-react-native/icons/clock';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Text} from '@/components/Text';
import {useActiveRoute} from '@/hooks/useActiveRoute';
import {useFormatters} from '@/hooks/useFormatters';
import {useNow} from '@/hooks/useNow';
import {TakeOffSheet} from '@/modals/TakeOffSheet';
import {useThemeColors} from '@/theme';

import {FloatingChip} from './FloatingChip';

export function TakeOffChip(): ReactElement {
  const {t} = useTranslation('map');
  const colors = useThemeColors();
  const [isOpen, setIsOpen] = useState(false);
  const {formatLocalDay, formatLocalTime} = useFormatters();
  const nowMs = useNow();
  const {kind, timeMs} = useActiveRoute().takeOff;
  const time =
    kind === 'planned'
      ? `${formatLocalDay(timeMs, nowMs)} ${formatLocalTime(timeMs)}`
      : t(`takeOff.${kind}`);
  const color = kind === 'expired' ? colors.caution : colors.foreground;

  return (
    <>
      <FloatingChip
        label={t('takeOff.label', {time})}
        isCaution={kind === 'expired'}
        onPress={() => setIsOpen(true)}>
        <Clock size={15} color={color} />
        <Text isTabular className="font-medium text-sm" style={{color}}>
          {time}
        </Text>
      </FloatingChip>
      <TakeOffSheet isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
