import {useQueryClient} from '@tanstack/react-query';
import {useStore} from 'jotai';
import {useEffect} from 'react';

import {useApiClient} from '@/api/apiClient';
import {startOutboxSender} from '@/api/outbox/startOutboxSender';
import {settingsAtom} from '@/atoms/settings';
import {i18n} from '@/i18n';
import {usePlatformServices} from '@/platform/PlatformServicesContext';
import {showToast} from '@/utils/showToast';

export function useOutboxSender(): void {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const store = useStore();
  const {keychain} = usePlatformServices();

  useEffect(
    () =>
      startOutboxSender(
        {client, store, keychain},
        {
          onSent({submission}) {
            if (submission.kind === 'FUEL_REPORT') {
              void queryClient.invalidateQueries({queryKey: ['fuel']});
            }
          },
          onRefused({submission}, message) {
            // In Fly mode the message waits on the Outbox screen.
            if (store.get(settingsAtom).mode !== 'FLY') {
              showToast(
                i18n.t('reports:refused', {
                  kind: i18n.t(`reports:kinds.${submission.kind}`),
                  message,
                }),
              );
            }
          },
        },
      ),
    [client, queryClient, store, keychain],
  );
}
