import { type ReactNode, useState } from 'react';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { TextField } from '../../../components/TextField';
import { useTranslator } from '../../../hooks/useTranslator';

interface PasswordPromptProps {
  header: ReactNode;
  isPasswordIncorrect: boolean;
  onSubmit: (password: string) => void;
}

export function PasswordPrompt({ header, isPasswordIncorrect, onSubmit }: PasswordPromptProps): ReactNode {
  const { t } = useTranslator();
  const [password, setPassword] = useState('');
  const submitPassword = (): void => onSubmit(password);
  return (
    <Screen
      isForm
      header={header}
      footer={
        <Button label={t('payslip.read.unlock')} isDisabled={password === ''} onPress={submitPassword} />
      }
    >
      <Card>
        <ListRow
          icon="lock-closed"
          hue="indigo"
          title={t('payslip.read.passwordTitle')}
          subtitle={t('payslip.read.passwordMessage')}
        />
        <TextField
          label={t('payslip.read.password')}
          hint={t('payslip.read.passwordHint')}
          error={isPasswordIncorrect && password === '' ? t('payslip.read.passwordIncorrect') : undefined}
          value={password}
          onChangeText={setPassword}
          onSubmitEditing={submitPassword}
          autoFocus
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          secureTextEntry
        />
      </Card>
    </Screen>
  );
}
