import {useAtomValue} from 'jotai';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {settingsAtom} from '@/atoms/settings';
import {Card} from '@/components/Card';
import {Disclaimer} from '@/components/Disclaimer';
import {ScreenLayout} from '@/components/ScreenLayout';
import {ScrollContent} from '@/components/ScrollContent';
import {Text} from '@/components/Text';
import {useFormatters} from '@/hooks/useFormatters';
import {useNow} from '@/hooks/useNow';

export default function DisclaimerScreen(): ReactElement {
  const {t} = useTranslation('settings');
  const {disclaimerAcceptedAt} = useAtomValue(settingsAtom);
  const {formatUtcDate} = useFormatters();
  const nowMs = useNow();

  return (
    <ScreenLayout title={t('disclaimer')}>
      <ScrollContent>
        <Card>
          <Disclaimer />
        </Card>
        {disclaimerAcceptedAt !== null && (
          <Text className="text-center text-sm text-secondary">
            {t('disclaimerAccepted', {
              time: formatUtcDate(Date.parse(disclaimerAcceptedAt), nowMs),
            })}
          </Text>
        )}
      </ScrollContent>
    </ScreenLayout>
  );
}
