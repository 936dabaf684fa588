import {useAtomValue} from 'jotai';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ENDPOINTS, type Submission} from '@/api/outbox/outboxItem';
import {signedInUserIdAtom} from '@/atoms/account';
import type {SubmissionState} from '@/hooks/useSubmission';
import {DiscardChangesSheet} from '@/modals/DiscardChangesSheet';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {Button} from '../Button';
import {Notice} from '../Notice';
import {ScreenLayout} from '../ScreenLayout';
import {ScrollContent} from '../ScrollContent';
import {StateMessage} from '../StateMessage';

interface SubmissionFormProps {
  title: string;
  kind: Submission['kind'];
  state: SubmissionState;
  isDirty: boolean;
  onSubmit: () => void;
  /** The fields. */
  children: ReactNode;
}

/** The screen around anything that goes through the outbox: its fields, then "Queued", then "Sent". */
export function SubmissionForm({
  title,
  kind,
  state,
  isDirty,
  onSubmit,
  children,
}: SubmissionFormProps): ReactElement {
  const {t} = useTranslation(['reports', 'common']);
  const navigation = useAppNavigation();
  const isSignedOut = useAtomValue(signedInUserIdAtom) === null;
  const isEditing = state.status === 'EDITING';

  const footer = isEditing ? (
    <View className="gap-2">
      {state.error !== null && <Notice tone="danger" message={state.error} />}
      <Button
        label={t(
          ENDPOINTS[kind].needsSignIn && isSignedOut ? 'signInAndSend' : 'send',
        )}
        onPress={onSubmit}
      />
    </View>
  ) : (
    <Button label={t('common:done')} onPress={navigation.goBack} />
  );

  return (
    <ScreenLayout title={title} footer={footer}>
      <ScrollContent>
        {isEditing && <View className="gap-5">{children}</View>}
        {state.status === 'QUEUED' && (
          <StateMessage
            icon={Clock}
            title={t('queued.title')}
            message={t('queued.message')}
          />
        )}
        {state.status === 'SENT' && (
          <StateMessage
            icon={CircleCheck}
            tone="success"
            title={t('sent.title')}
            message={t(`sent.${kind}`)}
          />
        )}
      </ScrollContent>
      <DiscardChangesSheet hasUnsavedChanges={isEditing && isDirty} />
    </ScreenLayout>
  );
}
