import {useAtom} from 'jotai';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {settingsAtom} from '@/atoms/settings';
import {Button} from '@/components/Button';
import {Text} from '@/components/Text';
import {useAirspace} from '@/hooks/useAirspace';
import {OptionSheet} from '@/modals/OptionSheet';
import {useThemeColors} from '@/theme';

import {usePlanDescriptions} from '../hooks/usePlanDescriptions';
import {FloatingChip} from './FloatingChip';

export function PlanSelector(): ReactElement {
  const {t} = useTranslation('map');
  const colors = useThemeColors();
  const [isOpen, setIsOpen] = useState(false);
  const [{selectedPlan: chosenPlanType}, updateSettings] =
    useAtom(settingsAtom);
  const {planOptions, selectedOption} = useAirspace();
  const {getSummary, getDetails} = usePlanDescriptions();
  const name = t(`plan.${selectedOption.planType}`);
  const summary = getSummary(selectedOption);
  const isCaution = selectedOption.plan === null || selectedOption.isSuperseded;
  const color = isCaution ? colors.caution : colors.foreground;

  return (
    <>
      <FloatingChip
        label={`${t('plan.title')}: ${name} ${summary}`}
        isCaution={isCaution}
        onPress={() => setIsOpen(true)}>
        <Text className="font-bold text-sm" style={{color}}>
          {name}
        </Text>
        <Text
          isTabular
          numberOfLines={1}
          className="shrink font-medium text-sm"
          style={{color}}>
          {summary}
        </Text>
        <ChevronDown size={16} color={color} />
      </FloatingChip>
      <OptionSheet
        isVisible={isOpen}
        title={t('plan.title')}
        subtitle={t('plan.subtitle')}
        options={planOptions.map(option => ({
          value: option.planType,
          label: t(`plan.${option.planType}`),
          description: getDetails(option),
        }))}
        value={selectedOption.planType}
        onChange={selectedPlan => updateSettings({selectedPlan})}
        onClose={() => setIsOpen(false)}
        footer={
          chosenPlanType && (
            <Button
              variant="secondary"
              label={t('plan.useNewest')}
              onPress={() => {
                updateSettings({selectedPlan: null});
                setIsOpen(false);
              }}
            />
          )
        }
      />
    </>
  );
}
