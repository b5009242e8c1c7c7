import { RESET_CODE_LENGTH, type ResetCode, type User } from '@bus/contract';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useActor } from '../../../state/use-actor';
import { Button } from '../../../ui/button';
import { ConfirmSheet } from '../../../ui/confirm-sheet';
import { CountdownBadge } from '../../../ui/countdown-badge';
import { Card } from '../../../ui/layout';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { useColors } from '../../../ui/theme';
import { useIssueResetCodeMutation } from './users-api';

const DIGIT_GROUP_LENGTH = RESET_CODE_LENGTH / 2;

function ResetCodeCard({
  user,
  resetCode: { code, expiresAt },
}: {
  user: User;
  resetCode: ResetCode;
}): ReactNode {
  const { t } = useTranslation();
  const { company } = useActor();
  const colors = useColors();
  return (
    <Card gap="sm" align="center" style={{ backgroundColor: colors.background }}>
      <Text variant="display" isNumeric selectable>
        {`${code.slice(0, DIGIT_GROUP_LENGTH)} ${code.slice(DIGIT_GROUP_LENGTH)}`}
      </Text>
      <CountdownBadge
        expiresAt={expiresAt}
        describeTime={(time) => t('accounts.resetCode.timeLeft', { time })}
      />
      <Text variant="caption" color="secondaryText" align="center">
        {t('accounts.resetCode.account', { companyCode: company.code, username: user.username })}
      </Text>
    </Card>
  );
}

function ResetCodeSheet({ user, onClose }: { user: User; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [issueResetCode, mutation] = useIssueResetCodeMutation();
  if (mutation.data === undefined) {
    return (
      <ConfirmSheet
        variant="filled"
        title={t('accounts.resetCode.confirmTitle')}
        message={t('accounts.resetCode.confirmMessage', { name: user.displayName })}
        confirmLabel={t('accounts.resetCode.confirm')}
        mutation={mutation}
        onConfirm={() => issueResetCode(user.id)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title={t('accounts.resetCode.title')}
      subtitle={user.displayName}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <ResetCodeCard user={user} resetCode={mutation.data} />
      <Text variant="detail" color="secondaryText">
        {t('accounts.resetCode.instructions')}
      </Text>
    </Sheet>
  );
}

export function ResetCodeAction({ user }: { user: User }): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        variant="tinted"
        icon={KeyRound}
        label={t('accounts.resetCode.issue')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ResetCodeSheet user={user} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
