import { type ReactNode, useState } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormTextField } from '../../components/FormFields';
import { Icon } from '../../components/Icon';
import type { TextFieldProps } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { useTranslator } from '../../hooks/useTranslator';
import { MIN_TARGET_SIZE, SPACING } from '../../theme/tokens';

interface PassphraseFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPath<Values>;
}

export function PassphraseField<Values extends FieldValues>(
  fieldProps: PassphraseFieldProps<Values>,
): ReactNode {
  const { t } = useTranslator();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <FormTextField
      secureTextEntry={!isVisible}
      // The default iOS keyboard types ’ for ' in visible text only, which would change the passphrase.
      keyboardType="ascii-capable"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      trailing={
        <Touchable
          aria-label={t(isVisible ? 'backup.passphrase.hide' : 'backup.passphrase.show')}
          onPress={() => setIsVisible(!isVisible)}
          style={styles.toggle}
        >
          <Icon name={isVisible ? 'eye-off-outline' : 'eye-outline'} color="secondary" />
        </Touchable>
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  toggle: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    marginRight: -SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
